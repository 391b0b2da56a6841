import {ActivityIndicator, StyleSheet} from 'react-native';
import {useTheme} from '../context/ThemeContext.jsx';
import {MIN_TOUCH_SIZE, radius, space} from '../theme/tokens.js';
import {AppText} from './AppText.jsx';
import {Icon} from './Icon.jsx';
import {Touchable} from './Touchable.jsx';

const VARIANTS = {
  primary: {background: 'accent', foreground: 'onAccent'},
  secondary: {background: 'fill', foreground: 'text'},
  text: {background: null, foreground: 'accentText'},
};

/**
 * @param {object} props Other props go to `Touchable`.
 * @param {string} props.label
 * @param {string} [props.icon]
 * @param {keyof typeof VARIANTS} [props.variant]
 * @param {boolean} [props.isBusy] Shows a spinner and ignores presses.
 */
export function Button({
  label,
  icon,
  variant = 'primary',
  isBusy = false,
  onPress,
  style,
  ...props
}) {
  const {colors} = useTheme();
  const {background, foreground} = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      onPress={isBusy ? undefined : onPress}
      style={[
        styles.button,
        background && [styles.filled, {backgroundColor: colors[background]}],
        style,
      ]}
      {...props}>
      {isBusy && <ActivityIndicator color={colors[foreground]} />}
      {icon && !isBusy && <Icon name={icon} size={20} color={foreground} />}
      <AppText variant="bodyBold" color={foreground} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
  },
  filled: {
    minHeight: 48,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.pill,
  },
  label: {flexShrink: 1, textAlign: 'center'},
});
