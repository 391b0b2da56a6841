import {Text} from 'react-native';
import {useTheme} from '../context/ThemeContext.jsx';
import {typography} from '../theme/tokens.js';

/**
 * @param {object} props Other props go to `Text`.
 * @param {keyof typeof typography} [props.variant]
 * @param {string} [props.color] A key of the theme's colours.
 */
export function AppText({variant = 'body', color = 'text', style, ...props}) {
  const {colors} = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={2}
      {...props}
      style={[
        typography[variant],
        {color: colors[color], textAlign: 'left'},
        style,
      ]}
    />
  );
}
