import {useServices} from '../../context/ServicesContext.js';
import {formatCount} from '../../utils/formatText.js';
import {PageListScreen} from './PageListScreen.jsx';
import {useSearchableBookmarks} from './useSearchableBookmarks.js';

export function BookmarksScreen() {
  const {browser} = useServices();
  const bookmarks = useSearchableBookmarks();
  return (
    <PageListScreen
      title="Bookmarks"
      pages={bookmarks}
      onRemove={browser.bookmarks.removeBookmark}
      emptyState={{
        icon: 'bookmark-outline',
        title: 'No bookmarks yet',
        message: 'Open a page, then choose Bookmark in the browser menu.',
      }}
      clearConfirmation={{
        title: 'Clear all bookmarks?',
        message: `This removes ${formatCount(bookmarks.length, 'bookmark')} and can't be undone.`,
        confirmLabel: 'Clear bookmarks',
        onConfirm: browser.clearBookmarks,
      }}
    />
  );
}
