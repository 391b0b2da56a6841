import {Image} from 'expo-image';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {AppText} from '../../components/AppText.jsx';
import {ListRow} from '../../components/ListRow.jsx';
import {SegmentedControl} from '../../components/SegmentedControl.jsx';
import {ToggleRow} from '../../components/ToggleRow.jsx';
import {useServices} from '../../context/ServicesContext.js';
import {useSheets} from '../../context/SheetContext.jsx';
import {TvHelpSheet} from '../../modals/cast/TvHelpSheet.jsx';
import {ChoiceSheet} from '../../modals/ChoiceSheet.jsx';
import {SEARCH_ENGINES} from '../../settings/searchEngines.js';
import {radius, space} from '../../theme/tokens.js';
import {SettingsGroup, SettingsPage} from './SettingsPage.jsx';
import {UnreadableDataBanner} from './UnreadableDataBanner.jsx';

const APP_ICON = require('../../../assets/icon.png');

const THEME_OPTIONS = [
  {value: 'system', label: 'System'},
  {value: 'light', label: 'Light'},
  {value: 'dark', label: 'Dark'},
];
const SEARCH_ENGINE_OPTIONS = Object.entries(SEARCH_ENGINES).map(
  ([value, {name}]) => ({value, label: name}),
);

function LinkRow(props) {
  return <ListRow lineCount={0} trailingIcon="chevron-forward" {...props} />;
}

export function SettingsScreen({navigation}) {
  const {settings, playlists, platform} = useServices();
  const {openSheet} = useSheets();
  const values = useStore(settings.store);
  const hasPin = useStore(playlists.parentalLock.store, state => state.hasPin);

  const bindSetting = name => ({
    value: values[name],
    onChange: value => settings.updateSettings({[name]: value}),
  });

  return (
    <SettingsPage title="Settings">
      <UnreadableDataBanner />
      <SettingsGroup title="Browser">
        <ToggleRow
          icon="shield-checkmark-outline"
          title="Ad blocker"
          {...bindSetting('adBlock')}
        />
        <ToggleRow
          icon="albums-outline"
          title="Pop-up blocker"
          {...bindSetting('popupBlock')}
        />
        <ToggleRow
          icon="desktop-outline"
          title="Desktop mode"
          subtitle="For new tabs"
          {...bindSetting('desktopMode')}
        />
        <LinkRow
          icon="search-outline"
          title="Search engine"
          subtitle={SEARCH_ENGINES[values.searchEngine].name}
          onPress={() =>
            openSheet(ChoiceSheet, {
              title: 'Search engine',
              options: SEARCH_ENGINE_OPTIONS,
              ...bindSetting('searchEngine'),
            })
          }
        />
      </SettingsGroup>

      <View style={styles.theme}>
        <AppText variant="section" role="heading">
          Theme
        </AppText>
        <SegmentedControl options={THEME_OPTIONS} {...bindSetting('theme')} />
      </View>

      <SettingsGroup title="Privacy">
        <LinkRow
          icon="keypad-outline"
          title="Parental PIN"
          subtitle={hasPin ? 'On' : 'Not set'}
          onPress={() => navigation.navigate('ParentalPin')}
        />
        <LinkRow
          icon="trash-outline"
          title="Clear data"
          onPress={() => navigation.navigate('ClearData')}
        />
      </SettingsGroup>

      <SettingsGroup title="About">
        <LinkRow
          icon="help-circle-outline"
          title="Can't see your TV?"
          onPress={() => openSheet(TvHelpSheet)}
        />
        <LinkRow
          icon="document-text-outline"
          title="Legal notice"
          onPress={() => navigation.navigate('Legal')}
        />
        <LinkRow
          icon="code-slash-outline"
          title="Open-source licences"
          onPress={() => navigation.navigate('Licenses')}
        />
      </SettingsGroup>

      <View style={styles.version}>
        <Image source={APP_ICON} style={styles.appIcon} />
        <AppText variant="secondary" color="textSecondary">
          Beamlet {platform.appVersion}
        </AppText>
      </View>
    </SettingsPage>
  );
}

const styles = StyleSheet.create({
  theme: {gap: 10},
  version: {alignItems: 'center', gap: space.sm},
  appIcon: {width: 48, height: 48, borderRadius: radius.card},
});
