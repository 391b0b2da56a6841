import {useNavigation} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';
import {useState} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {useStore} from 'zustand';
import {FullScreenEmptyState} from '../../components/EmptyState.jsx';
import {IconButton} from '../../components/IconButton.jsx';
import {Screen} from '../../components/Screen.jsx';
import {ScreenHeader} from '../../components/ScreenHeader.jsx';
import {SegmentedControl} from '../../components/SegmentedControl.jsx';
import {useServices} from '../../context/ServicesContext.js';
import {useSheets} from '../../context/SheetContext.jsx';
import {useMiniPlayerInset} from '../../hooks/useMiniPlayerInset.js';
import {ConfirmSheet} from '../../modals/ConfirmSheet.jsx';
import {space} from '../../theme/tokens.js';
import {formatCount} from '../../utils/formatText.js';
import {FLOATING_BUTTON_INSET, FloatingButton} from './FloatingButton.jsx';
import {TabCard} from './TabCard.jsx';

const MIN_CARD_WIDTH = 190;

function TabGrid({tabs, activeTabId}) {
  const {browser} = useServices();
  const navigation = useNavigation();
  const {width} = useWindowDimensions();
  const paddingBottom = useMiniPlayerInset() + FLOATING_BUTTON_INSET;

  function showTab(tabId) {
    browser.tabs.activateTab(tabId);
    navigation.goBack();
  }

  return (
    <FlashList
      data={[...tabs].reverse()}
      numColumns={Math.max(2, Math.floor(width / MIN_CARD_WIDTH))}
      keyExtractor={tab => tab.id}
      maintainVisibleContentPosition={{disabled: true}}
      contentContainerStyle={{padding: space.sm, paddingBottom}}
      renderItem={({item: tab}) => (
        <TabCard
          tab={tab}
          isActive={tab.id === activeTabId}
          onPress={() => showTab(tab.id)}
          onClose={() => browser.tabs.closeTab(tab.id)}
          style={styles.card}
        />
      )}
    />
  );
}

export function TabSwitcherScreen() {
  const {browser} = useServices();
  const navigation = useNavigation();
  const {openSheet} = useSheets();
  const {tabs, activeTabId} = useStore(browser.tabs.store);
  const [isPrivate, setIsPrivate] = useState(
    () => browser.tabs.getActiveTab().isPrivate,
  );
  const normalTabs = tabs.filter(tab => !tab.isPrivate);
  const privateTabs = tabs.filter(tab => tab.isPrivate);
  const shownTabs = isPrivate ? privateTabs : normalTabs;

  const newTabAction = {
    label: isPrivate ? 'New private tab' : 'New tab',
    icon: 'add',
    async onPress() {
      if (await browser.openTab({isPrivate})) {
        navigation.popTo('Page');
      }
    },
  };

  function confirmCloseAll() {
    const noun = isPrivate ? 'private tab' : 'tab';
    openSheet(ConfirmSheet, {
      title: `Close ${formatCount(shownTabs.length, noun)}?`,
      message: isPrivate
        ? 'Their cookies and site data will be cleared.'
        : 'You can still find the pages in History.',
      confirmLabel: 'Close all',
      onConfirm: () =>
        browser.tabs.closeTabs(tab => tab.isPrivate === isPrivate),
    });
  }

  return (
    <Screen>
      <ScreenHeader title="Tabs" hasBackButton>
        {shownTabs.length > 1 && (
          <IconButton
            icon="trash-outline"
            label="Close all tabs"
            onPress={confirmCloseAll}
          />
        )}
      </ScreenHeader>
      <SegmentedControl
        options={[
          {value: false, label: `Open (${normalTabs.length})`},
          {value: true, label: `Private (${privateTabs.length})`},
        ]}
        value={isPrivate}
        onChange={setIsPrivate}
        style={styles.segments}
      />
      {shownTabs.length > 0 ? (
        <>
          <TabGrid tabs={shownTabs} activeTabId={activeTabId} />
          <FloatingButton {...newTabAction} />
        </>
      ) : (
        <FullScreenEmptyState
          icon="glasses-outline"
          title="No private tabs"
          message="Private tabs keep no history, and their cookies are cleared when you close them."
          actions={[newTabAction]}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  segments: {marginHorizontal: space.gutter, marginBottom: space.xs},
  card: {margin: space.xs},
});
