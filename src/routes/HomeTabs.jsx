import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {MiniPlayer} from '../components/MiniPlayer.jsx';
import {TAB_BAR_HEIGHT, TabBar} from '../components/TabBar.jsx';
import {QueueScreen} from '../screens/queue/QueueScreen.jsx';
import {space} from '../theme/tokens.js';
import {BrowserStack} from './BrowserStack.jsx';
import {MediaStack} from './MediaStack.jsx';
import {PlaylistsStack} from './PlaylistsStack.jsx';
import {SettingsStack} from './SettingsStack.jsx';

const Tab = createBottomTabNavigator();

const TABS = [
  {title: 'Browser', icon: 'compass', component: BrowserStack},
  {title: 'Media', icon: 'images', component: MediaStack},
  {title: 'Playlists', icon: 'tv', component: PlaylistsStack},
  {title: 'Queue', icon: 'list', component: QueueScreen},
  {title: 'Settings', icon: 'settings', component: SettingsStack},
];

/** The five tabs. A tab's route name is its title plus `Tab`. */
export function HomeTabs() {
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.container}>
      <Tab.Navigator
        // A detached web view would stop loading and reporting videos.
        detachInactiveScreens={false}
        screenOptions={{headerShown: false}}
        tabBar={props => <TabBar {...props} />}>
        {TABS.map(({title, icon, component}) => (
          <Tab.Screen
            key={title}
            name={`${title}Tab`}
            component={component}
            options={{title, icon}}
          />
        ))}
      </Tab.Navigator>
      <MiniPlayer
        style={{
          position: 'absolute',
          left: insets.left + space.sm,
          right: insets.right + space.sm,
          bottom: insets.bottom + TAB_BAR_HEIGHT + space.sm,
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({container: {flex: 1}});
