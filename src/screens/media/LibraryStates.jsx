import {StyleSheet} from 'react-native';
import {Banner} from '../../components/Banner.jsx';
import {EmptyState} from '../../components/EmptyState.jsx';
import {useServices} from '../../context/ServicesContext.js';
import {space} from '../../theme/tokens.js';

const WORDING_BY_KIND = {
  video: {
    icon: 'film-outline',
    noun: 'videos',
    invitation: 'Watch your videos on the TV',
    emptyMessage: 'Record or download a video and it will appear here.',
  },
  photo: {
    icon: 'images-outline',
    noun: 'photos',
    invitation: 'Show your photos on the TV',
    emptyMessage: 'Photos that you take or save appear here.',
  },
  audio: {
    icon: 'musical-notes-outline',
    noun: 'music',
    invitation: 'Play your music on the TV',
    emptyMessage: 'Music files stored on this phone appear here.',
  },
};

/**
 * Why a section lists nothing, and what to do next.
 *
 * @param {object} props
 * @param {import('../../media/mediaTypes.js').MediaKind} props.kind
 * @param {import('../../media/mediaTypes.js').MediaPermission} props.permission
 */
export function LibraryEmptyState({kind, permission}) {
  const {media, platform} = useServices();
  const {icon, noun, invitation, emptyMessage} = WORDING_BY_KIND[kind];
  const openFile = {
    label: 'Open file',
    icon: 'folder-open-outline',
    onPress: media.fileIntake.pickFiles,
  };
  const stateByPermission = {
    notAsked: {
      title: invitation,
      message: `Allow access to see your ${noun} here. Only what you cast leaves your phone.`,
      actions: [
        {
          label: 'Allow access',
          onPress: () => media.library.requestPermission(kind),
        },
        openFile,
      ],
    },
    denied: {
      icon: 'lock-closed-outline',
      title: `No access to your ${noun}`,
      message: `Allow access in your phone's settings to see your ${noun} here.`,
      actions: [
        {label: 'Open settings', onPress: () => platform.system.openSettings()},
        openFile,
      ],
    },
    unavailable: {
      title: invitation,
      message:
        "Choose tracks from Files. Songs in the Music app can't be cast.",
      actions: [openFile],
    },
    limited: {
      title: `No ${noun} selected`,
      message: `Beamlet sees only the ${noun} that you select.`,
      actions: [
        {label: 'Select more', onPress: media.library.selectMoreAssets},
        openFile,
      ],
    },
    granted: {
      title: `No ${noun} yet`,
      message: emptyMessage,
      actions: [openFile],
    },
  };
  return <EmptyState icon={icon} {...stateByPermission[permission]} />;
}

/** @param {{kind: import('../../media/mediaTypes.js').MediaKind, onRetry: () => void}} props */
export function LibraryErrorState({kind, onRetry}) {
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={`Couldn't load your ${WORDING_BY_KIND[kind].noun}`}
      message="The phone's media library didn't answer."
      actions={[{label: 'Retry', icon: 'refresh', onPress: onRetry}]}
    />
  );
}

/** @param {{onRetry: () => void}} props */
export function NextPageErrorBanner({onRetry}) {
  return (
    <Banner
      icon="alert-circle-outline"
      title="Couldn't load more"
      isError
      action={{label: 'Retry', onPress: onRetry}}
      style={styles.banner}
    />
  );
}

/** @param {{kind: import('../../media/mediaTypes.js').MediaKind}} props */
export function LimitedAccessBanner({kind}) {
  const {library} = useServices().media;
  const {icon, noun} = WORDING_BY_KIND[kind];
  return (
    <Banner
      icon={icon}
      title={`Showing only the ${noun} you selected`}
      action={{label: 'Select more', onPress: library.selectMoreAssets}}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: {marginHorizontal: space.gutter, marginTop: space.sm},
});
