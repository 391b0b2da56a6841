import {useNavigation} from '@react-navigation/native';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {AppText} from '../../components/AppText.jsx';
import {Artwork} from '../../components/Artwork.jsx';
import {Button} from '../../components/Button.jsx';
import {ContinueWatching} from '../../components/ContinueWatching.jsx';
import {EmptyState} from '../../components/EmptyState.jsx';
import {SectionHeader} from '../../components/SectionHeader.jsx';
import {Touchable} from '../../components/Touchable.jsx';
import {useServices} from '../../context/ServicesContext.js';
import {useMiniPlayerInset} from '../../hooks/useMiniPlayerInset.js';
import {MAX_BAR_FONT_SCALE, space} from '../../theme/tokens.js';
import {FirstRunHint} from './FirstRunHint.jsx';
import {getPageTitle} from './pageLabels.js';
import {PageRow} from './PageRow.jsx';
import {useHistory} from './useHistory.js';

const MAX_TILE_COUNT = 8;
const MAX_RECENT_COUNT = 5;

function BookmarkTiles({bookmarks}) {
  const navigation = useNavigation();
  const {loadUrl} = useServices().browser.navigation;
  return (
    <>
      <SectionHeader
        title="Bookmarks"
        action={{
          label: 'See all',
          onPress: () => navigation.navigate('Bookmarks'),
        }}
      />
      <View style={styles.tiles}>
        {bookmarks.slice(0, MAX_TILE_COUNT).map(bookmark => (
          <Touchable
            key={bookmark.id}
            aria-label={getPageTitle(bookmark)}
            onPress={() => loadUrl(bookmark.url)}
            style={styles.tile}>
            <Artwork title={getPageTitle(bookmark)} style={styles.tileArt} />
            <AppText
              variant="secondary"
              color="textSecondary"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
              {getPageTitle(bookmark)}
            </AppText>
          </Touchable>
        ))}
      </View>
    </>
  );
}

function RecentPages({entries}) {
  const navigation = useNavigation();
  const {loadUrl} = useServices().browser.navigation;
  return (
    <>
      <SectionHeader
        title="Recent"
        action={{
          label: 'History',
          onPress: () => navigation.navigate('History'),
        }}
      />
      {entries.slice(0, MAX_RECENT_COUNT).map(entry => (
        <PageRow
          key={entry.url}
          page={entry}
          onPress={() => loadUrl(entry.url)}
        />
      ))}
    </>
  );
}

function FirstSearchPrompt({onEditAddress}) {
  const isHintDismissed = useStore(
    useServices().settings.store,
    state => state.isFirstRunHintDismissed,
  );
  const action = {
    label: 'Start browsing',
    icon: 'search',
    onPress: onEditAddress,
  };
  return isHintDismissed ? (
    <View style={styles.centered}>
      <EmptyState
        icon="compass-outline"
        title="Find something to watch"
        message="Bookmarks and the pages you visit will appear here."
        actions={[action]}
      />
    </View>
  ) : (
    <Button {...action} style={styles.startButton} />
  );
}

/** @param {{onEditAddress: () => void}} props */
export function StartPage({onEditAddress}) {
  const {bookmarks} = useStore(useServices().browser.bookmarks.store);
  const {isLoaded, entries} = useHistory();
  const paddingBottom = useMiniPlayerInset() + space.lg;
  const isEmpty = isLoaded && bookmarks.length === 0 && entries.length === 0;
  return (
    <ScrollView contentContainerStyle={[styles.content, {paddingBottom}]}>
      <ContinueWatching />
      <FirstRunHint />
      {bookmarks.length > 0 && <BookmarkTiles bookmarks={bookmarks} />}
      {entries.length > 0 && <RecentPages entries={entries} />}
      {isEmpty && <FirstSearchPrompt onEditAddress={onEditAddress} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1},
  tiles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: space.md,
    paddingHorizontal: space.xs,
  },
  tile: {
    width: '25%',
    maxWidth: 104,
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.xs,
  },
  tileArt: {width: 56, height: 56, borderRadius: 16},
  centered: {flexGrow: 1, justifyContent: 'center'},
  startButton: {margin: space.gutter},
});
