import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {ParentalPinScreen} from '../screens/pin/ParentalPinScreen.jsx';
import {ClearDataScreen} from '../screens/settings/ClearDataScreen.jsx';
import {LegalScreen} from '../screens/settings/LegalScreen.jsx';
import {LicensesScreen} from '../screens/settings/LicensesScreen.jsx';
import {SettingsScreen} from '../screens/settings/SettingsScreen.jsx';

const Stack = createNativeStackNavigator();

export function SettingsStack() {
  return (
    <Stack.Navigator screenOptions={{headerShown: false}}>
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="ParentalPin" component={ParentalPinScreen} />
      <Stack.Screen name="ClearData" component={ClearDataScreen} />
      <Stack.Screen name="Legal" component={LegalScreen} />
      <Stack.Screen name="Licenses" component={LicensesScreen} />
    </Stack.Navigator>
  );
}
