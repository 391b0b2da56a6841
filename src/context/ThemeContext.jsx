import {createContext, useContext, useEffect} from 'react';
import {useColorScheme} from 'react-native';
import {useStore} from 'zustand';
import {COLORS_BY_SCHEME} from '../theme/colors.js';
import {useServices} from './ServicesContext.js';

const THEMES = {
  light: {scheme: 'light', isDark: false, colors: COLORS_BY_SCHEME.light},
  dark: {scheme: 'dark', isDark: true, colors: COLORS_BY_SCHEME.dark},
};

const ForcedSchemeContext = createContext(null);
const AppSchemeContext = createContext('light');

/** Provides the scheme chosen in Settings. */
export function ThemeProvider({children}) {
  const {platform, settings} = useServices();
  const preference = useStore(settings.store, state => state.theme);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  useEffect(() => {
    platform.system.setColorScheme(preference);
  }, [platform, preference]);
  return (
    <AppSchemeContext
      value={preference === 'system' ? systemScheme : preference}>
      {children}
    </AppSchemeContext>
  );
}

/**
 * Fixes the scheme of a subtree, and of the sheets that it opens.
 *
 * @param {{scheme: 'light' | 'dark' | null, children: import('react').ReactNode}} props
 */
export function ForcedScheme({scheme, children}) {
  return <ForcedSchemeContext value={scheme}>{children}</ForcedSchemeContext>;
}

/** @returns {'light' | 'dark' | null} */
export function useForcedScheme() {
  return useContext(ForcedSchemeContext);
}

/** @returns {typeof THEMES.light} */
export function useTheme() {
  const appScheme = useContext(AppSchemeContext);
  return THEMES[useForcedScheme() ?? appScheme];
}

/**
 * Creates a hook that returns the styles for the current scheme.
 *
 * @template Styles
 * @param {(colors: typeof COLORS_BY_SCHEME.light) => Styles} createStyles
 * @returns {() => Styles}
 */
export function createThemedStyles(createStyles) {
  const stylesByScheme = {};
  return function useStyles() {
    const {scheme, colors} = useTheme();
    stylesByScheme[scheme] ??= createStyles(colors);
    return stylesByScheme[scheme];
  };
}
