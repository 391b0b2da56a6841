import {View} from 'react-native';
import {createThemedStyles} from '../context/ThemeContext.jsx';
import {radius, space} from '../theme/tokens.js';
import {AppText} from './AppText.jsx';
import {Button} from './Button.jsx';
import {Icon} from './Icon.jsx';

/**
 * An inline explanation or error.
 *
 * @param {object} props
 * @param {string} props.icon
 * @param {string} props.title
 * @param {string | null} [props.message]
 * @param {boolean} [props.isError]
 * @param {{label: string, onPress: () => void} | null} [props.action]
 */
export function Banner({icon, title, message, isError = false, action, style}) {
  const styles = useStyles();
  const color = isError ? 'errorText' : 'text';
  return (
    <View style={[styles.banner, style]}>
      <Icon name={icon} color={color} />
      <View style={styles.texts}>
        <AppText variant="bodyBold" color={color}>
          {title}
        </AppText>
        {Boolean(message) && (
          <AppText variant="secondary" color="textSecondary">
            {message}
          </AppText>
        )}
        {action && <Button variant="text" style={styles.action} {...action} />}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  banner: {
    flexDirection: 'row',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  texts: {flex: 1, gap: 2},
  action: {alignSelf: 'flex-start', marginBottom: -space.sm},
}));
