import {useStore} from 'zustand';
import {Banner} from '../../components/Banner.jsx';
import {useServices} from '../../context/ServicesContext.js';
import {useSheets} from '../../context/SheetContext.jsx';
import {ConfirmSheet} from '../../modals/ConfirmSheet.jsx';

/** Offers to delete the records that storage could not read. */
export function UnreadableDataBanner() {
  const {storage, playlists} = useServices();
  const {openSheet} = useSheets();
  const recordNames = useStore(storage.store, state => state.unreadableNames);

  async function resetRecords() {
    // The unreadable record may be the one that holds the parental locks.
    if (await playlists.parentalLock.requestUnlock()) {
      recordNames.forEach(name => storage.removeRecord(name));
    }
  }

  function confirmReset() {
    openSheet(ConfirmSheet, {
      title: 'Reset the damaged data?',
      message:
        "Only what couldn't be opened is deleted. If it was saved by a newer Beamlet, update the app instead.",
      confirmLabel: 'Reset',
      onConfirm: resetRecords,
    });
  }

  return (
    recordNames.length > 0 && (
      <Banner
        isError
        icon="alert-circle"
        title="Some saved data couldn't be opened"
        message="It was left untouched, so changes to that part aren't saved. Restart Beamlet to try again, or reset it."
        action={{label: 'Reset damaged data', onPress: confirmReset}}
      />
    )
  );
}
