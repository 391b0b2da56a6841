import NativeSlider from '@react-native-community/slider';
import {useTheme} from '../context/ThemeContext.jsx';
import {MIN_TOUCH_SIZE} from '../theme/tokens.js';

/**
 * @param {object} props Other props go to the native slider.
 * @param {string} props.label The accessibility label.
 * @param {string} [props.color] A key of the theme's colours.
 */
export function Slider({label, color = 'accent', style, ...props}) {
  const {colors, isDark} = useTheme();
  return (
    <NativeSlider
      accessibilityLabel={label}
      tapToSeek
      minimumTrackTintColor={colors[color]}
      maximumTrackTintColor={colors.track}
      thumbTintColor={isDark ? colors.text : colors[color]}
      style={[{height: MIN_TOUCH_SIZE}, style]}
      {...props}
    />
  );
}
