import {StyleSheet, View} from 'react-native';
import {useTheme} from '../context/ThemeContext.jsx';
import {MIN_TOUCH_SIZE, radius} from '../theme/tokens.js';
import {Icon} from './Icon.jsx';
import {Touchable} from './Touchable.jsx';

/**
 * @param {object} props Other props go to `Touchable`.
 * @param {string} props.icon
 * @param {string} props.label The accessibility label.
 * @param {number} [props.size] The icon's size.
 * @param {string} [props.color] A key of the theme's colours.
 * @param {string} [props.background] A key of the theme's colours; draws a circle.
 * @param {number} [props.diameter] The circle's diameter.
 */
export function IconButton({
  icon,
  label,
  size,
  color,
  background,
  diameter = MIN_TOUCH_SIZE,
  style,
  ...props
}) {
  const {colors} = useTheme();
  return (
    <Touchable aria-label={label} style={[styles.target, style]} {...props}>
      <View
        style={[
          styles.circle,
          {width: diameter, height: diameter},
          background && {backgroundColor: colors[background]},
        ]}>
        <Icon name={icon} size={size} color={color} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: {
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
