import {useServices} from '../../context/ServicesContext.js';
import {formatCount, formatTimeOfDay} from '../../utils/formatText.js';
import {formatDay} from './pageLabels.js';
import {PageListScreen} from './PageListScreen.jsx';
import {useHistory} from './useHistory.js';

const getDayKey = entry => new Date(entry.visitedAt).toDateString();

function getDayHeading(entry, previousEntry) {
  const isSameDay =
    previousEntry && getDayKey(previousEntry) === getDayKey(entry);
  return isSameDay ? null : formatDay(entry.visitedAt, Date.now());
}

export function HistoryScreen() {
  const {browser} = useServices();
  const {isLoaded, entries} = useHistory();
  return (
    <PageListScreen
      title="History"
      pages={isLoaded ? entries : null}
      getHeading={getDayHeading}
      getDetail={entry => formatTimeOfDay(entry.visitedAt)}
      onRemove={browser.history.removeEntry}
      emptyState={{
        icon: 'time-outline',
        title: 'No history yet',
        message: 'Pages you visit appear here, except those in private tabs.',
      }}
      clearConfirmation={{
        title: 'Clear all history?',
        message: `This removes ${formatCount(entries.length, 'page')} and can't be undone.`,
        confirmLabel: 'Clear history',
        onConfirm: browser.clearHistory,
      }}
    />
  );
}
