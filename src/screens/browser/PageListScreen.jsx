import {useNavigation} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';
import {useMemo, useState} from 'react';
import {StyleSheet} from 'react-native';
import {searchPages} from '../../browser/pageSearch.js';
import {FullScreenEmptyState} from '../../components/EmptyState.jsx';
import {IconButton} from '../../components/IconButton.jsx';
import {Screen} from '../../components/Screen.jsx';
import {ScreenHeader} from '../../components/ScreenHeader.jsx';
import {SearchField} from '../../components/SearchField.jsx';
import {SectionHeader} from '../../components/SectionHeader.jsx';
import {ShimmerRows} from '../../components/Shimmer.jsx';
import {useServices} from '../../context/ServicesContext.js';
import {useSheets} from '../../context/SheetContext.jsx';
import {useMiniPlayerInset} from '../../hooks/useMiniPlayerInset.js';
import {ConfirmSheet} from '../../modals/ConfirmSheet.jsx';
import {space} from '../../theme/tokens.js';
import {getPageTitle} from './pageLabels.js';
import {PageRow} from './PageRow.jsx';

function SearchableList({title, pages, getHeading, getDetail, onRemove}) {
  const {browser} = useServices();
  const navigation = useNavigation();
  const paddingBottom = useMiniPlayerInset() + space.lg;
  const [query, setQuery] = useState('');
  const matches = useMemo(() => searchPages(pages, query), [pages, query]);

  function openPage(page) {
    browser.navigation.loadUrl(page.url);
    navigation.goBack();
  }

  function renderRow({item: page, index}) {
    const heading = getHeading?.(page, matches[index - 1]);
    return (
      <>
        {heading && <SectionHeader title={heading} />}
        <PageRow
          page={page}
          detail={getDetail?.(page)}
          onPress={() => openPage(page)}
          trailing={
            <IconButton
              icon="close"
              label={`Remove ${getPageTitle(page)}`}
              size={20}
              color="textSecondary"
              onPress={() => onRemove(page.url)}
            />
          }
        />
      </>
    );
  }

  return (
    <>
      <SearchField
        value={query}
        onChangeText={setQuery}
        placeholder={`Search ${title.toLowerCase()}`}
        style={styles.search}
      />
      {matches.length > 0 ? (
        <FlashList
          key={query}
          data={matches}
          keyExtractor={page => page.url}
          renderItem={renderRow}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{disabled: true}}
          contentContainerStyle={{paddingBottom}}
        />
      ) : (
        <FullScreenEmptyState
          icon="search"
          title="No results"
          message="Try another word from the page's title or address."
          actions={[{label: 'Show all', onPress: () => setQuery('')}]}
        />
      )}
    </>
  );
}

/**
 * Saved pages with search, removal and Clear all.
 *
 * @param {object} props
 * @param {string} props.title
 * @param {object[] | null} props.pages Results of `addSearchText`; null while loading.
 * @param {{icon: string, title: string, message: string}} props.emptyState
 * @param {{title: string, message: string, confirmLabel: string, onConfirm: () => void}} props.clearConfirmation
 * @param {(url: string) => void} props.onRemove
 * @param {(page: object, previousPage?: object) => string | null} [props.getHeading] Shown above the row.
 * @param {(page: object) => string} [props.getDetail]
 */
export function PageListScreen({emptyState, clearConfirmation, ...listProps}) {
  const navigation = useNavigation();
  const {openSheet} = useSheets();
  const {title, pages} = listProps;
  return (
    <Screen>
      <ScreenHeader title={title} hasBackButton>
        {pages?.length > 0 && (
          <IconButton
            icon="trash-outline"
            label="Clear all"
            onPress={() => openSheet(ConfirmSheet, clearConfirmation)}
          />
        )}
      </ScreenHeader>
      {pages === null && <ShimmerRows />}
      {pages?.length > 0 && <SearchableList {...listProps} />}
      {pages?.length === 0 && (
        <FullScreenEmptyState
          {...emptyState}
          actions={[{label: 'Browse', onPress: () => navigation.goBack()}]}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: {marginHorizontal: space.gutter, marginBottom: space.sm},
});
