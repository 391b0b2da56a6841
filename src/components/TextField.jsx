import {View} from 'react-native';
import {createThemedStyles} from '../context/ThemeContext.jsx';
import {radius, space} from '../theme/tokens.js';
import {AppText} from './AppText.jsx';
import {AppTextInput} from './AppTextInput.jsx';

/**
 * A labelled form field.
 *
 * @param {object} props Other props go to `TextInput`.
 * @param {string} props.label
 * @param {string | null} [props.error]
 * @param {string} [props.hint] Shown while there is no error.
 */
export function TextField({label, error, hint, style, ...props}) {
  const styles = useStyles();
  return (
    <View style={[styles.field, style]}>
      <AppText variant="secondaryBold">{label}</AppText>
      <View style={[styles.box, Boolean(error) && styles.invalidBox]}>
        <AppTextInput aria-label={label} {...props} />
      </View>
      {Boolean(error ?? hint) && (
        <AppText
          variant="secondary"
          color={error ? 'errorText' : 'textSecondary'}
          aria-live="polite">
          {error ?? hint}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  field: {gap: 6},
  box: {
    flexDirection: 'row',
    paddingHorizontal: space.md,
    paddingVertical: 2,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.track,
    backgroundColor: colors.surface,
  },
  invalidBox: {borderColor: colors.errorText},
}));
