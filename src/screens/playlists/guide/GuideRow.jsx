import {memo, useMemo} from 'react';
import {View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {AppText} from '../../../components/AppText.jsx';
import {Touchable} from '../../../components/Touchable.jsx';
import {createThemedStyles} from '../../../context/ThemeContext.jsx';
import {layOutProgrammes} from '../../../playlists/guide/programmes.js';
import {
  formatAirTime,
  getProgrammeTitle,
} from '../../../playlists/playlistLabels.js';
import {MAX_BAR_FONT_SCALE, radius, space} from '../../../theme/tokens.js';
import {joinDetails} from '../../../utils/formatText.js';
import {ChannelLogo} from '../ChannelLogo.jsx';
import {PinnedColumn} from './PinnedColumn.jsx';
import {CHANNEL_COLUMN_WIDTH} from './timeline.js';

const ROW_HEIGHT = 72;
const CELL_GAP = 4;
const MIN_LABEL_WIDTH = 44;
const LINE_PROPS = {
  numberOfLines: 1,
  maxFontSizeMultiplier: MAX_BAR_FONT_SCALE,
};

function ProgrammeCell({
  programme,
  left,
  width,
  isOnNow,
  scrollOffset,
  onPress,
}) {
  const styles = useStyles();
  const title = getProgrammeTitle(programme);
  const airTime = formatAirTime(programme);
  // Keeps the text in view when the programme starts left of the screen.
  const labelStyle = useAnimatedStyle(() => {
    const hiddenWidth = Math.min(Math.max(0, scrollOffset.get() - left), width);
    const isLegible = width - hiddenWidth >= MIN_LABEL_WIDTH;
    return {
      marginLeft: isLegible ? hiddenWidth : 0,
      opacity: isLegible ? 1 : 0,
    };
  });

  return (
    <Touchable
      aria-label={joinDetails(title, airTime, isOnNow && 'On now')}
      onPress={onPress}
      style={[
        styles.cell,
        isOnNow && styles.currentCell,
        {
          left: CHANNEL_COLUMN_WIDTH + left,
          width: Math.max(1, width - CELL_GAP),
        },
      ]}>
      <Animated.View style={[styles.label, labelStyle]}>
        <AppText variant="bodyBold" {...LINE_PROPS}>
          {title}
        </AppText>
        <AppText variant="label" color="textSecondary" {...LINE_PROPS}>
          {airTime}
        </AppText>
      </Animated.View>
    </Touchable>
  );
}

/**
 * One channel's programmes. Renders only those between the offsets
 * `renderFrom` and `renderTo`.
 */
export const GuideRow = memo(function GuideRow({
  channel,
  programmes,
  timeline,
  nowMs,
  renderFrom,
  renderTo,
  scrollOffset,
  onChannelPress,
  onProgrammePress,
}) {
  const styles = useStyles();
  const {getOffset} = timeline;
  const slots = useMemo(
    () => layOutProgrammes(programmes, timeline.fromMs, timeline.toMs),
    [programmes, timeline],
  );

  return (
    <View style={styles.row}>
      {slots
        .filter(
          ({fromMs, toMs}) =>
            getOffset(toMs) > renderFrom && getOffset(fromMs) < renderTo,
        )
        .map(({programme, fromMs, toMs}) => (
          <ProgrammeCell
            key={fromMs}
            programme={programme}
            left={getOffset(fromMs)}
            width={getOffset(toMs) - getOffset(fromMs)}
            isOnNow={fromMs <= nowMs && nowMs < toMs}
            scrollOffset={scrollOffset}
            onPress={() => onProgrammePress(channel, programme)}
          />
        ))}
      <View
        style={[
          styles.nowLine,
          {left: CHANNEL_COLUMN_WIDTH + getOffset(nowMs)},
        ]}
      />
      <PinnedColumn scrollOffset={scrollOffset}>
        <Touchable
          aria-label={`Cast ${channel.name}`}
          onPress={() => onChannelPress(channel)}
          style={styles.channel}>
          <ChannelLogo channel={channel} size={44} />
          <AppText variant="label" color="textSecondary" {...LINE_PROPS}>
            {channel.name}
          </AppText>
        </Touchable>
      </PinnedColumn>
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  row: {height: ROW_HEIGHT},
  channel: {alignItems: 'center', gap: 2, paddingHorizontal: space.xs},
  cell: {
    position: 'absolute',
    top: CELL_GAP / 2,
    bottom: CELL_GAP / 2,
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.thumbnail,
    borderWidth: 1,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  currentCell: {
    borderColor: colors.accentSoft,
    backgroundColor: colors.tints[0].background,
  },
  label: {gap: 2, paddingLeft: space.sm, paddingRight: space.xs},
  nowLine: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 2,
    marginLeft: -1,
    opacity: 0.55,
    backgroundColor: colors.accent,
    pointerEvents: 'none',
  },
}));
