import {View} from 'react-native';
import {useSheets} from '../../context/SheetContext.jsx';
import {createThemedStyles} from '../../context/ThemeContext.jsx';
import {useMiniPlayerInset} from '../../hooks/useMiniPlayerInset.js';
import {DetectedVideosSheet} from '../../modals/browser/DetectedVideosSheet.jsx';
import {FloatingButton} from './FloatingButton.jsx';
import {LoadProgress, PageError} from './PageStatus.jsx';
import {PrivateStartPage} from './PrivateStartPage.jsx';
import {StartPage} from './StartPage.jsx';
import {useDetectedVideos} from './useTabState.js';
import {WebViews} from './WebViews.jsx';

function VideosButton({tabId}) {
  const {openSheet} = useSheets();
  const videoCount = useDetectedVideos(tabId).length;
  if (videoCount === 0) {
    return null;
  }
  return (
    <FloatingButton
      icon="play-circle"
      label={`Videos (${videoCount})`}
      onPress={() => openSheet(DetectedVideosSheet)}
    />
  );
}

/**
 * What the active tab shows under the header.
 *
 * @param {object} props
 * @param {import('../../browser/tabs/createTabs.js').Tab} props.tab
 * @param {boolean} props.isCovered
 * @param {() => void} props.onEditAddress
 */
export function TabContent({tab, isCovered, onEditAddress}) {
  const styles = useStyles();
  const bottom = useMiniPlayerInset();
  const hasPage = tab.url !== '';
  return (
    <View
      collapsable={false}
      aria-hidden={isCovered}
      style={[styles.content, hasPage && styles.divider]}>
      <View collapsable={false} style={[styles.webViews, {bottom}]}>
        <WebViews activeTabId={tab.id} />
      </View>
      {!hasPage && tab.isPrivate && <PrivateStartPage />}
      {!hasPage && !tab.isPrivate && (
        <StartPage onEditAddress={onEditAddress} />
      )}
      <PageError tab={tab} />
      <LoadProgress tabId={tab.id} />
      <VideosButton tabId={tab.id} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  content: {flex: 1, backgroundColor: colors.background},
  divider: {borderTopWidth: 1, borderTopColor: colors.border},
  webViews: {position: 'absolute', top: 0, left: 0, right: 0},
}));
