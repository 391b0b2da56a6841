import {useEffect} from 'react';
import {useStore} from 'zustand';
import {useServices} from '../../context/ServicesContext.js';
import {useSheets} from '../../context/SheetContext.jsx';
import {PinSheet} from './PinSheet.jsx';

/** Keeps the keypad open while an action waits for the PIN. */
export function PinPromptHost() {
  const {openSheet} = useSheets();
  const {store} = useServices().playlists.parentalLock;
  const hasPrompt = useStore(store, state => state.prompt !== null);
  useEffect(
    () => (hasPrompt ? openSheet(PinSheet) : undefined),
    [hasPrompt, openSheet],
  );
  return null;
}
