import {createStore} from 'zustand/vanilla';

export const PAGE_SIZE = 90;

const INITIAL_STATE = {
  items: [],
  /** @type {'idle' | 'loading' | 'ready' | 'error'} An 'error' with items is a failed further page. */
  status: 'idle',
  hasMore: false,
};

/**
 * Appends the `newItems` whose id is not in `items`. An item added to the
 * library between two queries moves the others to a later offset.
 *
 * @template {{id: string}} Item
 * @param {Item[]} items
 * @param {Item[]} newItems
 * @returns {Item[]}
 */
export function appendNewItems(items, newItems) {
  const ids = new Set(items.map(item => item.id));
  return items.concat(newItems.filter(item => !ids.has(item.id)));
}

/**
 * A list that is read one page at a time. No call rejects.
 *
 * @param {(range: import('../mediaTypes.js').PageRange) => Promise<{id: string}[]>} queryPage
 */
export function createPagedList(queryPage) {
  const store = createStore(() => INITIAL_STATE);
  let nextOffset = 0;
  let currentQuery = null;

  function startQuery(range) {
    const query = queryPage(range).then(
      page => finishQuery(query, () => addPage(page, range)),
      () => finishQuery(query, () => store.setState({status: 'error'})),
    );
    currentQuery = query;
    store.setState({status: 'loading'});
    return query;
  }

  function finishQuery(query, applyResult) {
    if (query === currentQuery) {
      currentQuery = null;
      applyResult();
    }
  }

  function addPage(page, {offset, limit}) {
    nextOffset = offset + page.length;
    store.setState(({items}) => ({
      items: offset === 0 ? page : appendNewItems(items, page),
      status: 'ready',
      hasMore: page.length === limit,
    }));
  }

  return {
    store,
    /** Reads the first page, the next one, or the one that failed. */
    async loadNextPage() {
      const {status, hasMore} = store.getState();
      if (currentQuery) {
        await currentQuery;
      } else if (status !== 'ready' || hasMore) {
        await startQuery({offset: nextOffset, limit: PAGE_SIZE});
      }
    },
    /** Reads the loaded pages again, in one query. */
    async refresh() {
      if (store.getState().status !== 'idle') {
        const pageCount = Math.max(Math.ceil(nextOffset / PAGE_SIZE), 1);
        await startQuery({offset: 0, limit: pageCount * PAGE_SIZE});
      }
    },
    reset() {
      currentQuery = null;
      nextOffset = 0;
      store.setState(INITIAL_STATE);
    },
  };
}
