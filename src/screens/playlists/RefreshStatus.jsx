import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {AppText} from '../../components/AppText.jsx';
import {Button} from '../../components/Button.jsx';
import {Icon} from '../../components/Icon.jsx';
import {useServices} from '../../context/ServicesContext.js';
import {ImportProgress} from '../../modals/playlists/ImportProgress.jsx';
import {MAX_BAR_FONT_SCALE, space} from '../../theme/tokens.js';
import {usePlaylistActions} from './usePlaylistActions.js';

// The status does not scroll, so it must leave room for the channels.
const TEXT_PROPS = {maxFontSizeMultiplier: MAX_BAR_FONT_SCALE};

/** A running refresh with Cancel, or a failed one with Retry. Otherwise nothing. */
export function RefreshStatus({playlist, style}) {
  const {library} = useServices().playlists;
  const {refreshPlaylist} = usePlaylistActions(playlist);
  const {id, status, errorMsg} = playlist;
  const progress = useStore(
    library.progressStore,
    state => state.progressByPlaylistId[id],
  );

  if (status === 'loading') {
    return (
      <ImportProgress
        progress={progress}
        onCancel={() => library.cancelRefresh(id)}
        style={style}
      />
    );
  }
  return (
    status === 'error' && (
      <View style={[styles.row, style]}>
        <Icon name="alert-circle" size={20} color="errorText" />
        <View aria-live="polite" style={styles.texts}>
          <AppText variant="secondaryBold" color="errorText" {...TEXT_PROPS}>
            Couldn't refresh
          </AppText>
          <AppText variant="secondary" color="textSecondary" {...TEXT_PROPS}>
            {errorMsg}
          </AppText>
        </View>
        <Button variant="text" label="Retry" onPress={refreshPlaylist} />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: space.md},
  texts: {flex: 1, paddingVertical: 6},
});
