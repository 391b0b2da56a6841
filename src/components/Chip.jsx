import {View} from 'react-native';
import {createThemedStyles} from '../context/ThemeContext.jsx';
import {MIN_TOUCH_SIZE, radius, space} from '../theme/tokens.js';
import {AppText} from './AppText.jsx';
import {Icon} from './Icon.jsx';
import {Touchable} from './Touchable.jsx';

/**
 * @param {object} props Other props go to `Touchable`.
 * @param {string} props.label
 * @param {string} [props.icon]
 * @param {boolean} [props.isSelected]
 */
export function Chip({label, icon, isSelected = false, ...props}) {
  const styles = useStyles();
  const color = isSelected ? 'onAccent' : 'text';
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      style={styles.target}
      {...props}>
      <View style={[styles.pill, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={15} color={color} />}
        <AppText
          variant="secondaryBold"
          color={color}
          numberOfLines={1}
          style={styles.label}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  target: {minHeight: MIN_TOUCH_SIZE, justifyContent: 'center'},
  pill: {
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: 260,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.fill,
  },
  selected: {backgroundColor: colors.accent},
  label: {flexShrink: 1},
}));
