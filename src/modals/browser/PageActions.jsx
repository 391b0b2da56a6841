import {View} from 'react-native';
import {useStore} from 'zustand';
import {AppText} from '../../components/AppText.jsx';
import {Icon} from '../../components/Icon.jsx';
import {Touchable} from '../../components/Touchable.jsx';
import {useServices} from '../../context/ServicesContext.js';
import {createThemedStyles} from '../../context/ThemeContext.jsx';
import {usePageField} from '../../screens/browser/useTabState.js';
import {MAX_BAR_FONT_SCALE, radius, space} from '../../theme/tokens.js';

function ActionTile({icon, label, color = 'text', ...props}) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} style={styles.tile} {...props}>
      <Icon name={icon} color={color} />
      <AppText
        variant="labelBold"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {label}
      </AppText>
    </Touchable>
  );
}

/**
 * The menu's row of Back, Forward, Reload and Bookmark.
 *
 * @param {object} props
 * @param {import('../../browser/tabs/createTabs.js').Tab} props.tab
 * @param {(action: () => void) => () => void} props.closeThenCall
 */
export function PageActions({tab, closeThenCall}) {
  const styles = useStyles();
  const {navigation, bookmarks} = useServices().browser;
  const canGoForward = usePageField(tab.id, 'canGoForward');
  const isLoading = usePageField(tab.id, 'isLoading');
  const isBookmarked = useStore(bookmarks.store, state =>
    state.bookmarks.some(bookmark => bookmark.url === tab.url),
  );
  return (
    <View style={styles.row}>
      <ActionTile
        icon="arrow-back"
        label="Back"
        disabled={!tab.url}
        onPress={closeThenCall(navigation.goBack)}
      />
      <ActionTile
        icon="arrow-forward"
        label="Forward"
        disabled={!canGoForward && !tab.forwardUrl}
        onPress={closeThenCall(navigation.goForward)}
      />
      <ActionTile
        icon={isLoading ? 'close' : 'refresh'}
        label={isLoading ? 'Stop' : 'Reload'}
        disabled={!tab.url}
        onPress={closeThenCall(
          isLoading ? navigation.stopLoading : navigation.reloadPage,
        )}
      />
      <ActionTile
        icon={isBookmarked ? 'bookmark' : 'bookmark-outline'}
        label={isBookmarked ? 'Saved' : 'Bookmark'}
        aria-label={isBookmarked ? 'Saved. Remove bookmark' : 'Bookmark'}
        color={isBookmarked ? 'accentText' : 'text'}
        disabled={!tab.url}
        onPress={closeThenCall(() => bookmarks.toggleBookmark(tab))}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    gap: space.sm,
    marginBottom: space.sm,
    paddingHorizontal: space.gutter,
  },
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: 10,
    borderRadius: radius.card,
    backgroundColor: colors.fill,
  },
}));
