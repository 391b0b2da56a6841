import {registerRootComponent} from 'expo';
import {loadAsync} from 'expo-font';
import {createElement} from 'react';
import {App} from '../App.jsx';
import {createServices} from '../src/createServices.js';
import {createPreviewPlatform} from './preview/createPreviewPlatform.js';

// A phone gets the icon fonts from the native build.
loadAsync({
  Ionicons: require('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf'),
  'MaterialIcons-Regular': require('@react-native-vector-icons/material-icons/fonts/MaterialIcons.ttf'),
});

const platform = createPreviewPlatform();
const services = createServices(platform);

async function addSampleBookmark() {
  await services.ready;
  if (!localStorage.getItem('preview:hasSampleBookmark')) {
    localStorage.setItem('preview:hasSampleBookmark', 'true');
    services.browser.bookmarks.addBookmark({
      url: `${location.origin}/site/`,
      title: 'Sample site',
    });
  }
}
addSampleBookmark();

// For the TV pane, the screenshot scenes and the browser's console.
window.beamlet = {platform, services};

registerRootComponent(() => createElement(App, {services}));
