import {View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {createThemedStyles} from '../context/ThemeContext.jsx';
import {radius} from '../theme/tokens.js';
import {ListRow} from './ListRow.jsx';

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;

function ToggleIndicator({isOn}) {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      {translateX: withTiming(isOn ? THUMB_TRAVEL : 0, {duration: 150})},
    ],
  }));
  return (
    <View style={[styles.track, isOn && styles.onTrack]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
}

/**
 * A row that is one switch.
 *
 * @param {object} props Other props go to `ListRow`.
 * @param {string} props.title
 * @param {boolean} props.value
 * @param {(value: boolean) => void} props.onChange
 */
export function ToggleRow({title, value, onChange, ...props}) {
  return (
    <ListRow
      role="switch"
      aria-label={title}
      aria-checked={value}
      title={title}
      lineCount={0}
      onPress={() => onChange(!value)}
      accessory={<ToggleIndicator isOn={value} />}
      {...props}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    padding: 3,
    paddingRight: 3 + THUMB_TRAVEL,
    borderRadius: radius.pill,
    backgroundColor: colors.track,
  },
  onTrack: {backgroundColor: colors.accent},
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radius.pill,
    backgroundColor: colors.onAccent,
    boxShadow: '0 1px 2px rgba(0, 0, 0, 0.25)',
  },
}));
