import {useMemo} from 'react';
import {useStore} from 'zustand';
import {addSearchText} from '../../browser/pageSearch.js';
import {useServices} from '../../context/ServicesContext.js';

/** @returns The bookmarks, ready for `searchPages`. */
export function useSearchableBookmarks() {
  const {bookmarks} = useStore(useServices().browser.bookmarks.store);
  return useMemo(() => bookmarks.map(addSearchText), [bookmarks]);
}
