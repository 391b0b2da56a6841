import {ScrollView, StyleSheet} from 'react-native';
import {useStore} from 'zustand';
import {createSearchUrl, parseAddress} from '../../browser/address.js';
import {suggestPages} from '../../browser/pageSearch.js';
import {AppText} from '../../components/AppText.jsx';
import {Artwork} from '../../components/Artwork.jsx';
import {ListRow} from '../../components/ListRow.jsx';
import {useServices} from '../../context/ServicesContext.js';
import {createThemedStyles} from '../../context/ThemeContext.jsx';
import {useMiniPlayerInset} from '../../hooks/useMiniPlayerInset.js';
import {SEARCH_ENGINES} from '../../settings/searchEngines.js';
import {space} from '../../theme/tokens.js';
import {PageRow} from './PageRow.jsx';
import {useHistory} from './useHistory.js';
import {useSearchableBookmarks} from './useSearchableBookmarks.js';

const MAX_SUGGESTION_COUNT = 8;

function TypedTextRow({icon, ...props}) {
  const styles = useStyles();
  return (
    <ListRow
      leading={<Artwork icon={icon} iconSize={20} style={styles.tile} />}
      {...props}
    />
  );
}

/**
 * What the address bar's text can open. It covers the page.
 *
 * @param {{query: string, onOpenUrl: (url: string) => void}} props
 */
export function Suggestions({query, onOpenUrl}) {
  const styles = useStyles();
  const paddingBottom = useMiniPlayerInset();
  const {searchEngine} = useStore(useServices().settings.store);
  const searchEngineName = SEARCH_ENGINES[searchEngine].name;
  const bookmarks = useSearchableBookmarks();
  const historyEntries = useHistory().entries;
  const typedUrl = parseAddress(query);
  const pages = suggestPages(
    {bookmarks, historyEntries},
    query,
    MAX_SUGGESTION_COUNT,
  );

  return (
    <ScrollView
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      style={styles.list}
      contentContainerStyle={{paddingBottom}}>
      {typedUrl !== null && (
        <TypedTextRow
          icon="globe-outline"
          title={query}
          subtitle="Go to this address"
          onPress={() => onOpenUrl(typedUrl)}
        />
      )}
      {query !== '' && (
        <TypedTextRow
          icon="search"
          title={query}
          subtitle={`Search with ${searchEngineName}`}
          onPress={() => onOpenUrl(createSearchUrl(query, searchEngine))}
        />
      )}
      {pages.map(page => (
        <PageRow
          key={page.url}
          page={page}
          trailingIcon={page.isBookmark ? 'bookmark-outline' : 'time-outline'}
          onPress={() => onOpenUrl(page.url)}
        />
      ))}
      {query === '' && pages.length === 0 && (
        <AppText color="textSecondary" style={styles.hint}>
          Type a site's address, paste a video link, or search with{' '}
          {searchEngineName}.
        </AppText>
      )}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(colors => ({
  list: {...StyleSheet.absoluteFill, backgroundColor: colors.background},
  tile: {width: 42, height: 42},
  hint: {padding: space.xl, textAlign: 'center'},
}));
