import {useStore} from 'zustand';
import {ListRow} from '../../components/ListRow.jsx';
import {Sheet} from '../../components/Sheet.jsx';
import {ToggleRow} from '../../components/ToggleRow.jsx';
import {useServices} from '../../context/ServicesContext.js';
import {useSheets} from '../../context/SheetContext.jsx';
import {getPageTitle} from '../../screens/browser/pageLabels.js';
import {
  useActiveTab,
  useDetectedVideos,
  usePageField,
} from '../../screens/browser/useTabState.js';
import {getDisplayHost} from '../../utils/urls.js';
import {DetectedVideosSheet} from './DetectedVideosSheet.jsx';
import {PageActions} from './PageActions.jsx';

function VideosRow({tabId, closeThenCall}) {
  const {openSheet} = useSheets();
  const videoCount = useDetectedVideos(tabId).length;
  return (
    <ListRow
      icon="play-circle-outline"
      title="Videos"
      subtitle={
        videoCount > 0
          ? `${videoCount} found on this page`
          : 'None found yet. Pressing play first often helps.'
      }
      lineCount={0}
      onPress={closeThenCall(() => openSheet(DetectedVideosSheet))}
    />
  );
}

function AdBlockRow({tabId}) {
  const {settings} = useServices();
  const adBlock = useStore(settings.store, state => state.adBlock);
  const blockedCount = usePageField(tabId, 'blockedCount');
  return (
    <ToggleRow
      icon="shield-checkmark-outline"
      title="Ad blocker"
      subtitle={
        adBlock && blockedCount > 0
          ? `${blockedCount} blocked on this page`
          : null
      }
      value={adBlock}
      onChange={value => settings.updateSettings({adBlock: value})}
    />
  );
}

/** @param {{onNavigate: (screenName: string) => void, close: () => void}} props */
export function BrowserMenuSheet({onNavigate, close}) {
  const {browser} = useServices();
  const tab = useActiveTab();
  const hasError = usePageField(tab.id, 'error') !== null;
  const hasPage = tab.url !== '';
  const title = hasPage ? getPageTitle(tab) : 'Browser';
  const host = getDisplayHost(tab.url);
  const closeThenCall = action => () => {
    close();
    action();
  };
  const actions = [
    {icon: 'add-circle-outline', title: 'New tab', run: browser.openTab},
    {
      icon: 'glasses-outline',
      title: 'New private tab',
      run: () => browser.openTab({isPrivate: true}),
    },
    {
      icon: 'bookmarks-outline',
      title: 'Bookmarks',
      run: () => onNavigate('Bookmarks'),
    },
    {icon: 'time-outline', title: 'History', run: () => onNavigate('History')},
  ];

  return (
    <Sheet title={title} subtitle={host === title ? '' : host}>
      {(hasPage || tab.forwardUrl !== null) && (
        <PageActions tab={tab} closeThenCall={closeThenCall} />
      )}
      {hasPage && <VideosRow tabId={tab.id} closeThenCall={closeThenCall} />}
      {actions.map(({run, ...row}) => (
        <ListRow key={row.title} {...row} onPress={closeThenCall(run)} />
      ))}
      {hasPage && !hasError && (
        <ListRow
          icon="search-outline"
          title="Find in page"
          onPress={closeThenCall(browser.findInPage.open)}
        />
      )}
      <ToggleRow
        icon="desktop-outline"
        title="Desktop site"
        value={tab.desktopMode}
        onChange={browser.navigation.toggleDesktopMode}
      />
      <AdBlockRow tabId={tab.id} />
    </Sheet>
  );
}
