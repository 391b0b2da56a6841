import {memo} from 'react';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText.jsx';
import {createThemedStyles} from '../../../context/ThemeContext.jsx';
import {MAX_BAR_FONT_SCALE, radius} from '../../../theme/tokens.js';
import {PinnedColumn} from './PinnedColumn.jsx';
import {CHANNEL_COLUMN_WIDTH, TICK_WIDTH} from './timeline.js';
import {formatTimeOfDay} from '../../../utils/formatText.js';

const MARKER_SIZE = 8;

/** The half hours of `timeline`, the now marker, and the day in view. */
export const TimeRuler = memo(function TimeRuler({
  timeline,
  nowMs,
  dayLabel,
  scrollOffset,
}) {
  const styles = useStyles();
  const markerLeft = CHANNEL_COLUMN_WIDTH + timeline.getOffset(nowMs);
  return (
    <View aria-hidden style={styles.ruler}>
      {timeline.tickTimes.map(timeMs => (
        <View key={timeMs} style={styles.tick}>
          <AppText
            variant="label"
            color="textSecondary"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {formatTimeOfDay(timeMs)}
          </AppText>
        </View>
      ))}
      <View style={[styles.marker, {left: markerLeft}]} />
      <PinnedColumn scrollOffset={scrollOffset}>
        <AppText
          variant="labelBold"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.day}>
          {dayLabel}
        </AppText>
      </PinnedColumn>
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  ruler: {
    height: 36,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: CHANNEL_COLUMN_WIDTH,
  },
  tick: {
    width: TICK_WIDTH,
    paddingLeft: 6,
    borderLeftWidth: 1,
    borderLeftColor: colors.track,
  },
  marker: {
    position: 'absolute',
    bottom: 0,
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
  day: {textAlign: 'center'},
}));
