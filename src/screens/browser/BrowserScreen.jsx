import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {KeyboardAvoidingView, Platform, StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {createSearchUrl, parseAddress} from '../../browser/address.js';
import {Screen} from '../../components/Screen.jsx';
import {useServices} from '../../context/ServicesContext.js';
import {useSheets} from '../../context/SheetContext.jsx';
import {ForcedScheme} from '../../context/ThemeContext.jsx';
import {useBackHandler} from '../../hooks/useBackHandler.js';
import {BrowserMenuSheet} from '../../modals/browser/BrowserMenuSheet.jsx';
import {AddressBar} from './AddressBar.jsx';
import {AddressEditor} from './AddressEditor.jsx';
import {FindBar} from './FindBar.jsx';
import {Suggestions} from './Suggestions.jsx';
import {TabContent} from './TabContent.jsx';
import {useActiveTab} from './useTabState.js';

export function BrowserScreen() {
  const {browser, settings} = useServices();
  const navigation = useNavigation();
  const {openSheet} = useSheets();
  const isFocused = useIsFocused();
  const tab = useActiveTab();
  const isFinding = useStore(browser.findInPage.store, state => !!state.tabId);
  // Null unless the address is being edited.
  const [addressText, setAddressText] = useState(null);
  const isEditing = addressText !== null;
  const startEditing = () => setAddressText(tab.url);
  const stopEditing = () => setAddressText(null);

  useEffect(
    () =>
      browser.subscribeToPageOpened(() => {
        setAddressText(null);
        navigation.popTo('Page');
      }),
    [browser, navigation],
  );

  function goBack() {
    if (isEditing) {
      stopEditing();
    } else if (isFinding) {
      browser.findInPage.close();
    } else {
      browser.navigation.goBack();
    }
  }
  useBackHandler(goBack, isFocused && (isEditing || tab.url !== ''));

  function openUrl(url) {
    stopEditing();
    browser.navigation.loadUrl(url);
  }

  function submitAddress() {
    if (addressText.trim() === '') {
      stopEditing();
      return;
    }
    const {searchEngine} = settings.store.getState();
    openUrl(
      parseAddress(addressText) ?? createSearchUrl(addressText, searchEngine),
    );
  }

  const openMenu = () =>
    openSheet(BrowserMenuSheet, {onNavigate: navigation.navigate});

  return (
    <Screen
      background={tab.isPrivate ? 'privateBackground' : 'background'}
      hasLightStatusBar={tab.isPrivate}>
      <ForcedScheme scheme={tab.isPrivate ? 'dark' : null}>
        {isEditing && (
          <AddressEditor
            text={addressText}
            isPrivate={tab.isPrivate}
            onChangeText={setAddressText}
            onSubmit={submitAddress}
            onCancel={stopEditing}
          />
        )}
        {!isEditing && isFinding && <FindBar isPrivate={tab.isPrivate} />}
        {!isEditing && !isFinding && (
          <AddressBar tab={tab} onEdit={startEditing} onOpenMenu={openMenu} />
        )}
      </ForcedScheme>
      {/* WKWebView keeps a page's own fields clear of the keyboard. */}
      <KeyboardAvoidingView
        behavior="padding"
        enabled={isEditing || Platform.OS === 'android'}
        style={styles.fill}>
        <View style={styles.fill}>
          <TabContent
            tab={tab}
            isCovered={isEditing}
            onEditAddress={startEditing}
          />
          {isEditing && (
            <Suggestions
              query={addressText === tab.url ? '' : addressText.trim()}
              onOpenUrl={openUrl}
            />
          )}
        </View>
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({fill: {flex: 1}});
