import {View} from 'react-native';
import {createThemedStyles} from '../context/ThemeContext.jsx';
import {radius, space} from '../theme/tokens.js';
import {AppTextInput} from './AppTextInput.jsx';
import {Icon} from './Icon.jsx';
import {IconButton} from './IconButton.jsx';

/**
 * @param {object} props Other props go to `TextInput`.
 * @param {string} props.value
 * @param {(text: string) => void} props.onChangeText
 * @param {string} props.placeholder Also the accessibility label.
 */
export function SearchField({
  value,
  onChangeText,
  placeholder,
  style,
  ...props
}) {
  const styles = useStyles();
  return (
    <View style={[styles.field, style]}>
      <Icon name="search" size={17} color="textSecondary" />
      <AppTextInput
        aria-label={placeholder}
        enterKeyHint="search"
        value={value}
        onChangeText={onChangeText}
        placeholder={placeholder}
        {...props}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          size={18}
          color="textSecondary"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.lg,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
