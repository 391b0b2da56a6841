import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {AppText} from '../../components/AppText.jsx';
import {EmptyState} from '../../components/EmptyState.jsx';
import {ShimmerRows} from '../../components/Shimmer.jsx';
import {useServices} from '../../context/ServicesContext.js';
import {useTheme} from '../../context/ThemeContext.jsx';
import {space} from '../../theme/tokens.js';

const HELP_BY_CAUSE = {
  vpn: 'A VPN is on, which can hide your TV. Turn it off and try again.',
  localNetworkPermission:
    "Allow Beamlet to use your local network in the phone's Settings, and check that the TV is on the same Wi-Fi.",
};
const DEFAULT_HELP =
  'Is your TV on, and on the same Wi-Fi as this phone? Guest networks keep devices apart.';

/**
 * What the picker shows besides its rows: the search, or why it found nothing.
 *
 * @param {{hasReceivers: boolean}} props
 */
export function DiscoveryStatus({hasReceivers}) {
  const {colors} = useTheme();
  const {casting, platform} = useServices();
  const {phase, likelyCause} = useStore(casting.devices.store);

  if (phase === 'noWifi') {
    return (
      <EmptyState
        isCompact
        icon="wifi-outline"
        title="Connect to Wi-Fi"
        message="Your phone and TV need to be on the same network. TVs appear here once you connect."
      />
    );
  }

  if (phase !== 'settled') {
    return (
      <View>
        {!hasReceivers && (
          <View style={styles.placeholders}>
            <ShimmerRows rowCount={2} />
          </View>
        )}
        <View style={styles.searching}>
          <ActivityIndicator color={colors.textSecondary} />
          <AppText variant="secondary" color="textSecondary">
            Looking for TVs…
          </AppText>
        </View>
      </View>
    );
  }

  if (hasReceivers) {
    return null;
  }

  const actions = [
    {label: 'Retry', icon: 'refresh', onPress: casting.devices.retryDiscovery},
    likelyCause === 'localNetworkPermission' && {
      label: 'Open settings',
      onPress: () => platform.system.openSettings(),
    },
  ];
  return (
    <EmptyState
      isCompact
      icon="tv-outline"
      title="No TVs found"
      message={HELP_BY_CAUSE[likelyCause] ?? DEFAULT_HELP}
      actions={actions.filter(Boolean)}
    />
  );
}

const styles = StyleSheet.create({
  placeholders: {paddingHorizontal: space.md},
  searching: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingTop: space.md,
  },
});
