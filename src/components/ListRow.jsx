import {StyleSheet, View} from 'react-native';
import {MIN_TOUCH_SIZE, space} from '../theme/tokens.js';
import {AppText} from './AppText.jsx';
import {Icon} from './Icon.jsx';
import {Touchable} from './Touchable.jsx';

/**
 * A full-width row with the gutter as its horizontal padding.
 *
 * @param {object} props Other props go to `Touchable`.
 * @param {string} props.title
 * @param {string | null} [props.subtitle]
 * @param {string} [props.titleColor] A key of the theme's colours.
 * @param {string} [props.subtitleColor]
 * @param {number} [props.lineCount] The line limit of each text; 0 for none.
 * @param {string} [props.icon] Shown before the text.
 * @param {import('react').ReactNode} [props.leading] Shown before the text.
 * @param {string} [props.trailingIcon] Shown after the text, as part of the row.
 * @param {import('react').ReactNode} [props.accessory] Shown after the text, as part of the row.
 * @param {import('react').ReactNode} [props.trailing] Controls with their own touch targets.
 * @param {import('react').ReactNode} [props.children] Shown under the subtitle.
 * @param {() => void} [props.onPress]
 */
export function ListRow({
  title,
  subtitle,
  titleColor = 'text',
  subtitleColor = 'textSecondary',
  lineCount = 1,
  icon,
  leading,
  trailingIcon,
  accessory,
  trailing,
  children,
  style,
  ...props
}) {
  const Container = props.onPress ? Touchable : View;
  const numberOfLines = lineCount || undefined;
  return (
    <View style={[styles.row, trailing && styles.rowWithControls, style]}>
      <Container style={styles.content} {...props}>
        {icon && <Icon name={icon} color={titleColor} style={styles.icon} />}
        {leading}
        <View style={styles.texts}>
          <AppText
            variant="bodyBold"
            color={titleColor}
            numberOfLines={numberOfLines}>
            {title}
          </AppText>
          {Boolean(subtitle) && (
            <AppText
              variant="secondary"
              color={subtitleColor}
              numberOfLines={numberOfLines}>
              {subtitle}
            </AppText>
          )}
          {children}
        </View>
        {trailingIcon && (
          <Icon name={trailingIcon} size={18} color="textSecondary" />
        )}
        {accessory}
      </Container>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.gutter,
  },
  rowWithControls: {paddingRight: space.xs},
  content: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE + space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
  },
  icon: {marginRight: 2},
  texts: {flex: 1},
});
