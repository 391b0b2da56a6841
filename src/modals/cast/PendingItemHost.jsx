import {useEffect} from 'react';
import {useStore} from 'zustand';
import {useServices} from '../../context/ServicesContext.js';
import {useSheets} from '../../context/SheetContext.jsx';
import {DevicePickerSheet} from './DevicePickerSheet.jsx';

/** Keeps the device picker open while an item waits for a TV. */
export function PendingItemHost() {
  const {openSheet} = useSheets();
  const hasPendingItem = useStore(
    useServices().casting.session.store,
    state => state.pendingItem !== null,
  );
  useEffect(
    () => (hasPendingItem ? openSheet(DevicePickerSheet) : undefined),
    [hasPendingItem, openSheet],
  );
  return null;
}
