import {memo, useCallback, useEffect, useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {useShallow} from 'zustand/react/shallow';
import {createDetectionScript} from '../../browser/pageScripts.js';
import {useServices} from '../../context/ServicesContext.js';
import {usePageField} from './useTabState.js';

function TabWebView({tabId, viewId}) {
  const {browser, platform, settings} = useServices();
  const {WebView} = platform.components;
  const [initialTab] = useState(() => browser.tabs.getTab(tabId));
  const [documentStartScript] = useState(createDetectionScript);
  const isDesktopMode = useStore(
    browser.tabs.store,
    () => browser.tabs.getTab(tabId)?.desktopMode ?? false,
  );
  const adBlock = useStore(settings.store, state => state.adBlock);
  const popupBlock = useStore(settings.store, state => state.popupBlock);
  const reloadCount = usePageField(tabId, 'reloadCount');
  const listeners = useMemo(
    () => browser.createViewListeners({tabId, viewId}),
    [browser, tabId, viewId],
  );
  const setView = useCallback(
    view => {
      browser.pages.setView(tabId, view);
    },
    [browser, tabId],
  );

  useEffect(() => {
    if (reloadCount > 0) {
      browser.pages.getView(tabId).reload();
    }
  }, [browser, tabId, reloadCount]);

  return (
    <WebView
      ref={setView}
      initialUrl={initialTab.url}
      profile={initialTab.isPrivate ? 'private' : 'default'}
      documentStartScript={documentStartScript}
      isDesktopMode={isDesktopMode}
      isAdBlockEnabled={adBlock}
      isPopupBlockEnabled={popupBlock}
      {...listeners}
    />
  );
}

function TabLayer({tabId, isActive}) {
  const viewId = usePageField(tabId, 'viewId');
  const error = usePageField(tabId, 'error');
  const isVisible = isActive && error === null;
  return (
    <View
      collapsable={false}
      aria-hidden={!isVisible}
      style={[StyleSheet.absoluteFill, !isVisible && styles.hidden]}>
      {viewId !== null && error !== 'crash' && (
        <TabWebView key={viewId} tabId={tabId} viewId={viewId} />
      )}
    </View>
  );
}

/** The web view of every live tab. Only the active tab's is visible. */
export const WebViews = memo(function WebViews({activeTabId}) {
  // A fixed order keeps React from moving a native view, which detaches it.
  const liveTabIds = useStore(
    useServices().browser.pages.store,
    useShallow(state => Object.keys(state.pageByTabId).sort()),
  );
  return liveTabIds.map(tabId => (
    <TabLayer key={tabId} tabId={tabId} isActive={tabId === activeTabId} />
  ));
});

const styles = StyleSheet.create({
  // `display: 'none'` would destroy the native view on iOS.
  hidden: {opacity: 0, pointerEvents: 'none'},
});
