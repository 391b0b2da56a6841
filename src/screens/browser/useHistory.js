import {useEffect} from 'react';
import {useStore} from 'zustand';
import {useServices} from '../../context/ServicesContext.js';

/**
 * Reads history from storage after the calling screen has rendered.
 *
 * @returns {{isLoaded: boolean, entries: import('../../browser/history/createHistory.js').HistoryEntry[]}}
 */
export function useHistory() {
  const {history} = useServices().browser;
  useEffect(() => {
    history.loadEntries();
  }, [history]);
  return useStore(history.store);
}
