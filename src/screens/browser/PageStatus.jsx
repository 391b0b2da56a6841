import {StyleSheet, View} from 'react-native';
import {FullScreenEmptyState} from '../../components/EmptyState.jsx';
import {ProgressBar} from '../../components/ProgressBar.jsx';
import {useServices} from '../../context/ServicesContext.js';
import {getDisplayHost} from '../../utils/urls.js';
import {usePageField} from './useTabState.js';

// Shows that a load has started before the server answers.
const MIN_SHOWN_PROGRESS = 0.08;

const describeError = (error, host) =>
  ({
    offline: {
      icon: 'cloud-offline-outline',
      title: "You're offline",
      message: 'This page will load when your phone is back online.',
    },
    load: {
      icon: 'globe-outline',
      title: "This page didn't load",
      message: `Beamlet couldn't open ${host}. Check the address, or try again in a moment.`,
    },
    crash: {
      icon: 'warning-outline',
      title: 'This page keeps stopping',
      message:
        'It may need more memory than is free. Closing other tabs can help.',
    },
  })[error];

/** @param {{tab: import('../../browser/tabs/createTabs.js').Tab}} props */
export function PageError({tab}) {
  const {navigation} = useServices().browser;
  const error = usePageField(tab.id, 'error');
  if (error === null) {
    return null;
  }
  return (
    <FullScreenEmptyState
      {...describeError(error, getDisplayHost(tab.url))}
      actions={[
        {label: 'Retry', icon: 'refresh', onPress: navigation.reloadPage},
        {label: 'Go back', onPress: navigation.goBack},
      ]}
    />
  );
}

/** @param {{tabId: string}} props */
export function LoadProgress({tabId}) {
  const isLoading = usePageField(tabId, 'isLoading');
  const progress = usePageField(tabId, 'progress');
  if (!isLoading || progress >= 1) {
    return null;
  }
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading page"
      style={styles.progress}>
      <ProgressBar
        fraction={Math.max(progress, MIN_SHOWN_PROGRESS)}
        trackColor="border"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: {position: 'absolute', top: 0, left: 0, right: 0},
});
