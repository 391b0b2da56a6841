import {TextInput} from 'react-native';
import {useTheme} from '../context/ThemeContext.jsx';
import {MIN_TOUCH_SIZE, typography} from '../theme/tokens.js';

/** A bare, themed `TextInput` that fills a row. */
export function AppTextInput({style, ...props}) {
  const {colors, scheme} = useTheme();
  const {fontFamily, fontSize} = typography.body;
  return (
    <TextInput
      autoCapitalize="none"
      autoCorrect={false}
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={2}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.accentText}
      {...props}
      style={[
        {
          flex: 1,
          minWidth: 0,
          minHeight: MIN_TOUCH_SIZE,
          padding: 0,
          fontFamily,
          fontSize,
          color: colors.text,
        },
        style,
      ]}
    />
  );
}
