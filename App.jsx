import {useFonts} from 'expo-font';
import {useEffect, useState} from 'react';
import {StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {ErrorBoundary} from './src/components/ErrorBoundary.jsx';
import {ToastHost} from './src/components/ToastHost.jsx';
import {ServicesContext} from './src/context/ServicesContext.js';
import {ThemeProvider} from './src/context/ThemeContext.jsx';
import {RootNavigator} from './src/routes/RootNavigator.jsx';
import {FONT_SOURCES} from './src/theme/fonts.js';

/**
 * @param {object} props
 * @param {ReturnType<typeof import('./src/createServices.js').createServices>} props.services
 * @param {() => void} [props.onReady] Called when the first screen is rendered.
 */
export function App({services, onReady}) {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const [isRestored, setIsRestored] = useState(false);
  const isReady = isRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    services.ready.finally(() => setIsRestored(true));
  }, [services]);
  useEffect(() => {
    if (isReady) {
      onReady?.();
    }
  }, [isReady, onReady]);

  if (!isReady) {
    return null;
  }
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <ThemeProvider>
            <ErrorBoundary>
              <RootNavigator />
              <ToastHost />
            </ErrorBoundary>
          </ThemeProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({root: {flex: 1}});
