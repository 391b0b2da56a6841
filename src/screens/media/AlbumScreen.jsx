import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {AppText} from '../../components/AppText.jsx';
import {Artwork} from '../../components/Artwork.jsx';
import {Button} from '../../components/Button.jsx';
import {IconButton} from '../../components/IconButton.jsx';
import {Screen} from '../../components/Screen.jsx';
import {ScreenHeader} from '../../components/ScreenHeader.jsx';
import {useServices} from '../../context/ServicesContext.js';
import {createAssetItem} from '../../media/mediaItems.js';
import {space} from '../../theme/tokens.js';
import {
  formatCount,
  formatDuration,
  joinDetails,
} from '../../utils/formatText.js';
import {LibraryList} from './LibraryList.jsx';
import {PlayOrderButtons} from './PlayOrderButtons.jsx';
import {TrackRow} from './TrackRow.jsx';

function AlbumSummary({album, tracks}) {
  const totalSec = tracks.reduce(
    (sum, track) => sum + (track.durationSec ?? 0),
    0,
  );
  return (
    <View style={styles.summary}>
      <Artwork
        uri={album.artUri}
        title={album.title}
        icon="musical-notes"
        iconSize={64}
        style={styles.art}
      />
      <AppText
        variant="headline"
        role="heading"
        numberOfLines={3}
        style={styles.centered}>
        {album.title}
      </AppText>
      {Boolean(album.artist) && (
        <AppText variant="bodyBold" numberOfLines={2} style={styles.centered}>
          {album.artist}
        </AppText>
      )}
      <AppText
        variant="secondary"
        color="textSecondary"
        style={styles.centered}>
        {joinDetails(
          formatCount(album.trackCount, 'track'),
          totalSec > 0 && formatDuration(totalSec),
        )}
      </AppText>
    </View>
  );
}

function AlbumActions({tracks}) {
  const {media, casting} = useServices();
  const hasNoTracks = tracks.length === 0;
  return (
    <View style={styles.actions}>
      <Button
        label="Cast"
        aria-label="Cast album"
        icon="cast"
        disabled={hasNoTracks}
        onPress={() => media.music.castTracks(tracks)}
        style={styles.castButton}
      />
      <PlayOrderButtons background="fill" />
      <IconButton
        icon="playlist-add"
        label="Add album to Up Next"
        size={24}
        background="fill"
        disabled={hasNoTracks}
        onPress={() => casting.queue.addItems(tracks.map(createAssetItem))}
      />
    </View>
  );
}

export function AlbumScreen({route}) {
  const {album} = route.params;
  const {library, music} = useServices().media;
  const [trackList] = useState(() => library.createAlbumTrackList(album.id));
  const tracks = useStore(trackList.store, state => state.items);
  return (
    <Screen>
      <ScreenHeader title="Album" hasBackButton />
      <LibraryList
        kind="audio"
        list={trackList}
        header={<AlbumSummary album={album} tracks={tracks} />}
        itemsHeader={<AlbumActions tracks={tracks} />}
        renderItem={(track, index) => (
          <TrackRow
            track={track}
            trackNumber={index + 1}
            onCast={() => music.castTracks(tracks, index)}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: {alignItems: 'center', gap: 2, paddingHorizontal: space.gutter},
  art: {width: 184, height: 184, marginBottom: space.md},
  centered: {textAlign: 'center'},
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
    padding: space.gutter,
    paddingBottom: space.sm,
  },
  castButton: {flexGrow: 1},
});
