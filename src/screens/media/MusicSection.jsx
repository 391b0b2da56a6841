import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText.jsx';
import {Artwork} from '../../components/Artwork.jsx';
import {Chip} from '../../components/Chip.jsx';
import {IconButton} from '../../components/IconButton.jsx';
import {Touchable} from '../../components/Touchable.jsx';
import {useServices} from '../../context/ServicesContext.js';
import {radius, space} from '../../theme/tokens.js';
import {formatCount, joinDetails} from '../../utils/formatText.js';
import {LibraryList} from './LibraryList.jsx';
import {PlayOrderButtons} from './PlayOrderButtons.jsx';
import {TrackRow} from './TrackRow.jsx';

const ALBUM_GRID = {
  minColumnCount: 2,
  columnWidth: 190,
  gap: space.md,
  aspectRatio: 1,
  borderRadius: radius.card,
};

function AlbumCard({album}) {
  const navigation = useNavigation();
  return (
    <Touchable
      aria-label={`Open album ${album.title}`}
      onPress={() => navigation.navigate('Album', {album})}
      style={styles.albumCard}>
      <Artwork
        uri={album.artUri}
        title={album.title}
        icon="musical-notes"
        iconSize={44}
        style={styles.albumArt}
      />
      <AppText variant="bodyBold" numberOfLines={1}>
        {album.title}
      </AppText>
      <AppText variant="secondary" color="textSecondary" numberOfLines={1}>
        {joinDetails(album.artist, formatCount(album.trackCount, 'track'))}
      </AppText>
    </Touchable>
  );
}

function MusicToolbar({showsAlbums, onShowAlbums}) {
  const {music} = useServices().media;
  return (
    <View style={styles.toolbar}>
      <View style={styles.chips}>
        <Chip
          label="Tracks"
          isSelected={!showsAlbums}
          onPress={() => onShowAlbums(false)}
        />
        <Chip
          label="Albums"
          isSelected={showsAlbums}
          onPress={() => onShowAlbums(true)}
        />
      </View>
      <View style={styles.buttons}>
        <PlayOrderButtons />
        <IconButton
          icon="play"
          label="Play all"
          size={18}
          color="onAccent"
          background="accent"
          diameter={36}
          onPress={music.castAllTracks}
        />
      </View>
    </View>
  );
}

export function MusicSection() {
  const {library, music} = useServices().media;
  const [showsAlbums, setShowsAlbums] = useState(false);
  const toolbar = (
    <MusicToolbar showsAlbums={showsAlbums} onShowAlbums={setShowsAlbums} />
  );
  return showsAlbums ? (
    <LibraryList
      key="albums"
      kind="audio"
      list={library.albums}
      grid={ALBUM_GRID}
      header={toolbar}
      renderItem={album => <AlbumCard album={album} />}
    />
  ) : (
    <LibraryList
      key="tracks"
      kind="audio"
      list={library.tracks}
      itemsHeader={toolbar}
      renderItem={(track, index) => (
        <TrackRow
          track={track}
          onCast={() => music.castLibraryTrack(track, index)}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: space.sm,
    paddingVertical: space.xs,
    paddingLeft: space.gutter,
    paddingRight: space.md,
  },
  chips: {flexDirection: 'row', gap: space.xs + 2},
  buttons: {flexDirection: 'row', alignItems: 'center'},
  albumCard: {marginBottom: space.xs},
  albumArt: {aspectRatio: ALBUM_GRID.aspectRatio, marginBottom: space.sm},
});
