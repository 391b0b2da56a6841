import {FlashList} from '@shopify/flash-list';
import {useEffect} from 'react';
import {
  ActivityIndicator,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import {useStore} from 'zustand';
import {ShimmerRows} from '../../components/Shimmer.jsx';
import {useServices} from '../../context/ServicesContext.js';
import {useTheme} from '../../context/ThemeContext.jsx';
import {useMiniPlayerInset} from '../../hooks/useMiniPlayerInset.js';
import {canReadLibrary} from '../../media/library/createLibrary.js';
import {space} from '../../theme/tokens.js';
import {
  LibraryEmptyState,
  LibraryErrorState,
  LimitedAccessBanner,
  NextPageErrorBanner,
} from './LibraryStates.jsx';
import {ShimmerGrid} from './ShimmerGrid.jsx';

const KEEP_SCROLL_OFFSET = {disabled: true};

function NextPageStatus({status, onRetry}) {
  const {colors} = useTheme();
  if (status === 'error') {
    return <NextPageErrorBanner onRetry={onRetry} />;
  }
  return (
    status === 'loading' && (
      <ActivityIndicator color={colors.accentText} style={styles.spinner} />
    )
  );
}

/**
 * A paged list of the device library, with its permission, loading, empty and
 * error states.
 *
 * @param {object} props
 * @param {import('../../media/mediaTypes.js').MediaKind} props.kind
 * @param {ReturnType<typeof import('../../media/library/createPagedList.js').createPagedList>} props.list
 * @param {(item: object, index: number) => import('react').ReactElement} props.renderItem
 * @param {{minColumnCount: number, columnWidth: number, gap: number, aspectRatio: number, borderRadius: number}} [props.grid]
 *   Without it the items are rows.
 * @param {import('react').ReactNode} [props.header] Shown in every state.
 * @param {import('react').ReactNode} [props.itemsHeader] Shown above items and their loading state.
 */
export function LibraryList({
  kind,
  list,
  renderItem,
  grid,
  header,
  itemsHeader,
}) {
  const {permissionStore} = useServices().media.library;
  const permission = useStore(permissionStore, state => state[kind]);
  const {items, status} = useStore(list.store);
  const {width} = useWindowDimensions();
  const paddingBottom = useMiniPlayerInset() + space.lg;
  const canRead = canReadLibrary(permission);

  useEffect(() => {
    if (canRead && status === 'idle') {
      list.loadNextPage();
    }
  }, [canRead, status, list]);

  const columnCount = grid
    ? Math.max(grid.minColumnCount, Math.floor(width / grid.columnWidth))
    : 1;
  // Each cell pads itself by half the gap, so the list adds the rest of the gutter.
  const cellPadding = grid ? grid.gap / 2 : 0;
  const listPadding = grid ? space.gutter - cellPadding : 0;
  const isLoading =
    permission === null || (canRead && ['idle', 'loading'].includes(status));

  if (items.length === 0 && isLoading) {
    return (
      <ScrollView scrollEnabled={false}>
        {header}
        {itemsHeader}
        <View style={{paddingHorizontal: listPadding}}>
          {grid ? (
            <ShimmerGrid {...grid} columnCount={columnCount} />
          ) : (
            <ShimmerRows />
          )}
        </View>
      </ScrollView>
    );
  }

  if (items.length === 0) {
    return (
      <ScrollView contentContainerStyle={[styles.grow, {paddingBottom}]}>
        {header}
        <View style={[styles.grow, styles.centered]}>
          {status === 'error' ? (
            <LibraryErrorState kind={kind} onRetry={list.loadNextPage} />
          ) : (
            <LibraryEmptyState kind={kind} permission={permission} />
          )}
        </View>
      </ScrollView>
    );
  }

  const fullWidthStyle = {marginHorizontal: -listPadding};
  return (
    <FlashList
      testID={`${kind}-list`}
      data={items}
      numColumns={columnCount}
      keyExtractor={item => item.id}
      renderItem={({item, index}) => (
        <View style={{padding: cellPadding}}>{renderItem(item, index)}</View>
      )}
      onEndReached={list.loadNextPage}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
      contentContainerStyle={{paddingHorizontal: listPadding, paddingBottom}}
      ListHeaderComponent={
        <View style={fullWidthStyle}>
          {permission === 'limited' && <LimitedAccessBanner kind={kind} />}
          {header}
          {itemsHeader}
        </View>
      }
      ListFooterComponent={
        <View style={fullWidthStyle}>
          <NextPageStatus status={status} onRetry={list.loadNextPage} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  grow: {flexGrow: 1},
  centered: {justifyContent: 'center'},
  spinner: {margin: space.lg},
});
