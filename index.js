import {registerRootComponent} from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import {createElement} from 'react';
import {App} from './App.jsx';
import {createServices} from './src/createServices.js';
import {createPhonePlatform} from './src/platform/createPhonePlatform.js';

SplashScreen.preventAutoHideAsync();

// Built outside React: on Android, casting continues after the activity ends.
const services = createServices(createPhonePlatform());

registerRootComponent(function Beamlet() {
  return createElement(App, {services, onReady: SplashScreen.hide});
});
