import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {BookmarksScreen} from '../screens/browser/BookmarksScreen.jsx';
import {BrowserScreen} from '../screens/browser/BrowserScreen.jsx';
import {HistoryScreen} from '../screens/browser/HistoryScreen.jsx';
import {TabSwitcherScreen} from '../screens/browser/TabSwitcherScreen.jsx';

const Stack = createNativeStackNavigator();

/** 'Page' stays at the bottom of the stack, which keeps its web views mounted. */
export function BrowserStack() {
  return (
    <Stack.Navigator screenOptions={{headerShown: false}}>
      <Stack.Screen name="Page" component={BrowserScreen} />
      <Stack.Screen name="Tabs" component={TabSwitcherScreen} />
      <Stack.Screen name="Bookmarks" component={BookmarksScreen} />
      <Stack.Screen name="History" component={HistoryScreen} />
    </Stack.Navigator>
  );
}
