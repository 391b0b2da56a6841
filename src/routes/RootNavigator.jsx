import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useEffect, useMemo} from 'react';
import {useServices} from '../context/ServicesContext.js';
import {SheetProvider} from '../context/SheetContext.jsx';
import {useTheme} from '../context/ThemeContext.jsx';
import {PendingItemHost} from '../modals/cast/PendingItemHost.jsx';
import {ShareIntakeHost} from '../modals/media/ShareIntakeHost.jsx';
import {PinPromptHost} from '../modals/pin/PinPromptHost.jsx';
import {PhotoViewerScreen} from '../screens/media/PhotoViewerScreen.jsx';
import {RemoteScreen} from '../screens/remote/RemoteScreen.jsx';
import {HomeTabs} from './HomeTabs.jsx';

const Stack = createNativeStackNavigator();

function useNavigationTheme() {
  const {colors, isDark} = useTheme();
  return useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return {
      ...baseTheme,
      colors: {...baseTheme.colors, background: colors.background},
    };
  }, [colors, isDark]);
}

export function RootNavigator() {
  const {browser} = useServices();
  const navigationRef = useNavigationContainerRef();

  useEffect(
    () =>
      browser.subscribeToPageOpened(() => {
        if (navigationRef.isReady()) {
          navigationRef.navigate('Home', {screen: 'BrowserTab'}, {pop: true});
        }
      }),
    [browser, navigationRef],
  );

  return (
    <NavigationContainer ref={navigationRef} theme={useNavigationTheme()}>
      <SheetProvider>
        <Stack.Navigator screenOptions={{headerShown: false}}>
          <Stack.Screen name="Home" component={HomeTabs} />
          <Stack.Screen
            name="Remote"
            component={RemoteScreen}
            options={{
              animation: 'slide_from_bottom',
              animationDuration: 300,
              gestureDirection: 'vertical',
            }}
          />
          <Stack.Screen
            name="PhotoViewer"
            component={PhotoViewerScreen}
            options={{animation: 'fade', gestureEnabled: false}}
          />
        </Stack.Navigator>
        <PendingItemHost />
        <PinPromptHost />
        <ShareIntakeHost />
      </SheetProvider>
    </NavigationContainer>
  );
}
