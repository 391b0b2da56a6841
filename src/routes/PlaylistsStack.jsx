import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {CategoriesScreen} from '../screens/playlists/CategoriesScreen.jsx';
import {GuideScreen} from '../screens/playlists/guide/GuideScreen.jsx';
import {PlaylistScreen} from '../screens/playlists/PlaylistScreen.jsx';
import {PlaylistsScreen} from '../screens/playlists/PlaylistsScreen.jsx';

const Stack = createNativeStackNavigator();

export function PlaylistsStack() {
  return (
    <Stack.Navigator screenOptions={{headerShown: false}}>
      <Stack.Screen name="Playlists" component={PlaylistsScreen} />
      <Stack.Screen name="Playlist" component={PlaylistScreen} />
      <Stack.Screen name="Categories" component={CategoriesScreen} />
      <Stack.Screen name="Guide" component={GuideScreen} />
    </Stack.Navigator>
  );
}
