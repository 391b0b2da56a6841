import {useIsFocused} from '@react-navigation/native';
import {View} from 'react-native';
import {SystemBars} from 'react-native-edge-to-edge';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useTheme} from '../context/ThemeContext.jsx';

/**
 * A screen's background, its top and side safe areas, and its status bar style.
 *
 * @param {object} props
 * @param {string} [props.background] A key of the theme's colours.
 * @param {boolean} [props.hasLightStatusBar] For a dark header in the light theme.
 */
export function Screen({
  background = 'background',
  hasLightStatusBar = false,
  children,
}) {
  const {colors, isDark} = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <View
      style={{
        flex: 1,
        paddingTop: insets.top,
        paddingLeft: insets.left,
        paddingRight: insets.right,
        backgroundColor: colors[background],
      }}>
      {isFocused && (
        <SystemBars
          style={{
            statusBar: isDark || hasLightStatusBar ? 'light' : 'dark',
            navigationBar: isDark ? 'light' : 'dark',
          }}
        />
      )}
      {children}
    </View>
  );
}
