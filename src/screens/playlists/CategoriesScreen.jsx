import {useNavigation, useRoute} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';
import {useMemo, useState} from 'react';
import {StyleSheet} from 'react-native';
import {Artwork} from '../../components/Artwork.jsx';
import {FullScreenEmptyState} from '../../components/EmptyState.jsx';
import {IconButton} from '../../components/IconButton.jsx';
import {ListRow} from '../../components/ListRow.jsx';
import {SearchField} from '../../components/SearchField.jsx';
import {useServices} from '../../context/ServicesContext.js';
import {useMiniPlayerInset} from '../../hooks/useMiniPlayerInset.js';
import {usePlaylistLocks} from '../../hooks/usePlaylist.js';
import {foldText} from '../../playlists/channelIndex.js';
import {space} from '../../theme/tokens.js';
import {formatCount, joinDetails} from '../../utils/formatText.js';
import {PlaylistPage} from './PlaylistPage.jsx';

function CategoryRow({playlistId, category, channelCount}) {
  const navigation = useNavigation();
  const {returnTo} = useRoute().params;
  const {parentalLock} = useServices().playlists;
  const {locks} = usePlaylistLocks(playlistId);
  const hasLock = locks.categories.includes(category);

  async function openCategory() {
    if (!hasLock || (await parentalLock.requestUnlock())) {
      const filter = {category, isFavoritesOnly: false};
      navigation.popTo(returnTo, {playlistId, filter});
    }
  }

  return (
    <ListRow
      title={category}
      subtitle={joinDetails(
        hasLock && 'Locked',
        formatCount(channelCount, 'channel'),
      )}
      onPress={openCategory}
      leading={<Artwork title={category} style={styles.tile} />}
      trailing={
        <IconButton
          icon={hasLock ? 'lock-closed' : 'lock-open-outline'}
          label={hasLock ? `Remove lock from ${category}` : `Lock ${category}`}
          size={20}
          color={hasLock ? 'accentText' : 'textSecondary'}
          onPress={() => parentalLock.setLock({playlistId, category}, !hasLock)}
        />
      }
    />
  );
}

function Categories({playlist, index}) {
  const {channelsByCategory} = index;
  const paddingBottom = useMiniPlayerInset() + space.sm;
  const [query, setQuery] = useState('');
  const categories = useMemo(() => {
    const foldedQuery = foldText(query.trim());
    return [...channelsByCategory.keys()].filter(name =>
      foldText(name).includes(foldedQuery),
    );
  }, [channelsByCategory, query]);

  return (
    <>
      <SearchField
        value={query}
        onChangeText={setQuery}
        placeholder="Search categories"
        style={styles.search}
      />
      {categories.length === 0 ? (
        <FullScreenEmptyState
          icon="search"
          title="No categories found"
          message="Check the spelling, or try part of the name."
          actions={[{label: 'Show all', onPress: () => setQuery('')}]}
        />
      ) : (
        <FlashList
          key={query}
          data={categories}
          keyExtractor={category => category}
          renderItem={({item: category}) => (
            <CategoryRow
              playlistId={playlist.id}
              category={category}
              channelCount={channelsByCategory.get(category).length}
            />
          )}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{paddingBottom}}
        />
      )}
    </>
  );
}

export function CategoriesScreen() {
  return <PlaylistPage title="Categories" Content={Categories} />;
}

const styles = StyleSheet.create({
  search: {marginHorizontal: space.gutter, marginBottom: space.sm},
  tile: {width: 44, height: 44},
});
