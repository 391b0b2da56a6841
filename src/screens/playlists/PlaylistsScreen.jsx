import {FlatList, StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {Button} from '../../components/Button.jsx';
import {FullScreenEmptyState} from '../../components/EmptyState.jsx';
import {Screen} from '../../components/Screen.jsx';
import {ScreenHeader} from '../../components/ScreenHeader.jsx';
import {useServices} from '../../context/ServicesContext.js';
import {useSheets} from '../../context/SheetContext.jsx';
import {useMiniPlayerInset} from '../../hooks/useMiniPlayerInset.js';
import {useNow} from '../../hooks/useNow.js';
import {AddPlaylistSheet} from '../../modals/playlists/AddPlaylistSheet.jsx';
import {MAX_CONTENT_WIDTH, space} from '../../theme/tokens.js';
import {PlaylistCard} from './PlaylistCard.jsx';

function useAddActions() {
  const {documentPicker} = useServices().platform;
  const {openSheet} = useSheets();

  async function addFromFile() {
    const [file] = await documentPicker.pickFiles({kind: 'playlist'});
    if (file) {
      openSheet(AddPlaylistSheet, {file});
    }
  }

  return [
    {
      label: 'Add by URL',
      icon: 'link-outline',
      onPress: () => openSheet(AddPlaylistSheet),
    },
    {label: 'Add from file', icon: 'document-outline', onPress: addFromFile},
  ];
}

export function PlaylistsScreen() {
  const {store} = useServices().playlists;
  const playlists = useStore(store, state => state.playlists);
  const addActions = useAddActions();
  const nowMs = useNow(60_000);
  const paddingBottom = useMiniPlayerInset() + space.lg;

  return (
    <Screen>
      <ScreenHeader title="Playlists" />
      {playlists.length === 0 ? (
        <FullScreenEmptyState
          icon="tv-outline"
          title="No playlists yet"
          message="Add your own M3U playlist to browse its channels and send them to your TV."
          actions={addActions}
        />
      ) : (
        <FlatList
          data={playlists}
          keyExtractor={({id}) => id}
          renderItem={({item}) => (
            <PlaylistCard playlist={item} nowMs={nowMs} />
          )}
          contentContainerStyle={[styles.list, {paddingBottom}]}
          ListHeaderComponent={
            <View style={styles.actions}>
              {addActions.map((action, index) => (
                <Button
                  key={action.label}
                  variant={index === 0 ? 'primary' : 'secondary'}
                  style={styles.action}
                  {...action}
                />
              ))}
            </View>
          }
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    gap: space.md,
    paddingHorizontal: space.gutter,
  },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.sm,
    marginVertical: space.xs,
  },
  action: {flexGrow: 1, paddingHorizontal: space.md},
});
