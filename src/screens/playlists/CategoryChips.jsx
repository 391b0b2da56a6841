import {useEffect, useEffectEvent, useMemo, useRef} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {Chip} from '../../components/Chip.jsx';
import {useServices} from '../../context/ServicesContext.js';
import {usePlaylistLocks} from '../../hooks/usePlaylist.js';
import {space} from '../../theme/tokens.js';

// The Categories screen lists them all.
const MAX_CHIP_COUNT = 30;
const MIN_COUNT_FOR_LIST = 12;

/** @type {import('../../playlists/playlistTypes.js').ChannelFilter} */
export const ALL_CHANNELS = {category: null, isFavoritesOnly: false};
const FAVORITES = {category: null, isFavoritesOnly: true};

function listCategories(index, selectedCategory) {
  const names = [...index.channelsByCategory.keys()].slice(0, MAX_CHIP_COUNT);
  const isListed =
    selectedCategory === null || names.includes(selectedCategory);
  return isListed ? names : [selectedCategory, ...names];
}

/**
 * @param {object} props
 * @param {string} props.playlistId
 * @param {import('../../playlists/playlistTypes.js').ChannelIndex} props.index
 * @param {typeof ALL_CHANNELS} props.filter
 * @param {(filter: typeof ALL_CHANNELS) => void} props.onChange
 * @param {() => void} props.onShowAll Opens the Categories screen.
 */
export function CategoryChips({
  playlistId,
  index,
  filter,
  onChange,
  onShowAll,
}) {
  const {parentalLock} = useServices().playlists;
  const {locks, enforcedLocks} = usePlaylistLocks(playlistId);
  const {category, isFavoritesOnly} = filter;
  const names = useMemo(
    () => listCategories(index, category),
    [index, category],
  );
  const scrollRef = useRef(null);
  const offsetByName = useRef(new Map()).current;

  function revealChip(name) {
    const x = Math.max(0, (offsetByName.get(name) ?? 0) - 3 * space.xl);
    scrollRef.current?.scrollTo({x});
  }
  const revealSelectedChip = useEffectEvent(() => revealChip(category));
  useEffect(() => revealSelectedChip(), [category]);

  async function selectCategory(name) {
    const isLocked = enforcedLocks.categories.includes(name);
    if (!isLocked || (await parentalLock.requestUnlock())) {
      onChange({category: name, isFavoritesOnly: false});
    }
  }

  function getLockIcon(name) {
    if (enforcedLocks.categories.includes(name)) {
      return 'lock-closed';
    }
    return locks.categories.includes(name) ? 'lock-open' : undefined;
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroll}
      contentContainerStyle={styles.chips}>
      <Chip
        label="All"
        isSelected={category === null && !isFavoritesOnly}
        onPress={() => onChange(ALL_CHANNELS)}
      />
      <Chip
        label="Favourites"
        icon="heart"
        isSelected={isFavoritesOnly}
        onPress={() => onChange(FAVORITES)}
      />
      {index.channelsByCategory.size >= MIN_COUNT_FOR_LIST && (
        <Chip label="Categories" icon="list" onPress={onShowAll} />
      )}
      {names.map(name => (
        <Chip
          key={name}
          label={name}
          icon={getLockIcon(name)}
          isSelected={name === category}
          onPress={() => selectCategory(name)}
          onLayout={({nativeEvent}) => {
            offsetByName.set(name, nativeEvent.layout.x);
            if (name === category) {
              revealChip(name);
            }
          }}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: {flexGrow: 0, flexShrink: 0},
  chips: {
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: space.xs,
  },
});
