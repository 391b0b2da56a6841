import {StyleSheet, View} from 'react-native';
import {IconButton} from '../../components/IconButton.jsx';
import {PlayPauseButton} from '../../components/PlayPauseButton.jsx';
import {useServices} from '../../context/ServicesContext.js';
import {selectCanSeek, useSession} from '../../hooks/useSession.js';

function TimelineButtons() {
  const {session} = useServices().casting;
  const canSeek = useSession(selectCanSeek);
  return (
    <>
      <IconButton
        icon="replay-10"
        label="Back 10 seconds"
        size={38}
        diameter={52}
        disabled={!canSeek}
        onPress={() => session.skip(-10)}
      />
      <PlayPauseButton
        size={34}
        diameter={76}
        color="onAccent"
        background="accent"
      />
      <IconButton
        icon="forward-10"
        label="Forward 10 seconds"
        size={38}
        diameter={52}
        disabled={!canSeek}
        onPress={() => session.skip(10)}
      />
    </>
  );
}

/** @param {{isPhoto: boolean}} props A photo has only previous and next. */
export function TransportControls({isPhoto}) {
  const {session} = useServices().casting;
  const {hasNext, hasPrevious, isChannel} = useSession(state => ({
    hasNext: state.hasNext,
    hasPrevious: state.hasPrevious,
    isChannel: state.item?.source === 'playlist',
  }));

  return (
    <View style={[styles.row, isPhoto && styles.photoRow]}>
      <IconButton
        icon="play-skip-back"
        label={isChannel ? 'Previous channel' : 'Previous'}
        size={24}
        disabled={!hasPrevious}
        onPress={() => session.playPrevious()}
      />
      {!isPhoto && <TimelineButtons />}
      <IconButton
        icon="play-skip-forward"
        label={isChannel ? 'Next channel' : 'Next'}
        size={24}
        disabled={!hasNext}
        onPress={() => session.playNext()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginHorizontal: -10,
  },
  photoRow: {justifyContent: 'space-evenly'},
});
