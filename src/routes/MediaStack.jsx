import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {AlbumScreen} from '../screens/media/AlbumScreen.jsx';
import {MediaScreen} from '../screens/media/MediaScreen.jsx';

const Stack = createNativeStackNavigator();

export function MediaStack() {
  return (
    <Stack.Navigator screenOptions={{headerShown: false}}>
      <Stack.Screen name="MediaLibrary" component={MediaScreen} />
      <Stack.Screen name="Album" component={AlbumScreen} />
    </Stack.Navigator>
  );
}
