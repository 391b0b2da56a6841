import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText.jsx';
import {space} from '../../theme/tokens.js';
import {SettingsPage} from './SettingsPage.jsx';

const SECTIONS = [
  {
    title: 'Content rights',
    text: 'Beamlet provides no videos, channels or playlists of its own. Only cast what you own or have permission to watch, and follow the terms of the sites you visit.',
  },
  {
    title: 'Protected videos',
    text: "Videos protected by DRM can't be cast, and Beamlet does not remove or bypass that protection. This includes most paid streaming services: use their own apps.",
  },
  {
    title: "Sites that can't be cast",
    text: "Whether a video is found depends on how each site delivers it. Some sites can't be cast even without DRM.",
  },
  {
    title: 'Your data',
    text: 'Beamlet has no account and no server. Your history, bookmarks and playlists stay on this phone.',
  },
  {
    title: 'Trademarks',
    text: 'Chromecast, Google TV, Roku, Fire TV and DLNA are trademarks of their owners, who do not endorse Beamlet.',
  },
];

export function LegalScreen() {
  return (
    <SettingsPage title="Legal notice" hasBackButton>
      {SECTIONS.map(({title, text}) => (
        <View key={title} style={styles.section}>
          <AppText variant="section" role="heading">
            {title}
          </AppText>
          <AppText color="textSecondary">{text}</AppText>
        </View>
      ))}
    </SettingsPage>
  );
}

const styles = StyleSheet.create({section: {gap: space.xs}});
