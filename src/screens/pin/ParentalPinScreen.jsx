import {useStore} from 'zustand';
import {EmptyState} from '../../components/EmptyState.jsx';
import {ListRow} from '../../components/ListRow.jsx';
import {useServices} from '../../context/ServicesContext.js';
import {useSheets} from '../../context/SheetContext.jsx';
import {ConfirmSheet} from '../../modals/ConfirmSheet.jsx';
import {ForgotPinSheet} from '../../modals/pin/ForgotPinSheet.jsx';
import {SettingsGroup, SettingsPage} from '../settings/SettingsPage.jsx';

export function ParentalPinScreen() {
  const {playlists, notices} = useServices();
  const {parentalLock} = playlists;
  const {openSheet} = useSheets();
  const hasPin = useStore(parentalLock.store, state => state.hasPin);
  const isUnlocked = useStore(parentalLock.store, state => state.isUnlocked);

  async function runAndAnnounce(runAction, message) {
    if (await runAction()) {
      notices.show({message});
    }
  }

  function confirmRemoval() {
    openSheet(ConfirmSheet, {
      title: 'Remove the PIN?',
      message: 'Every locked playlist, category and channel will be unlocked.',
      confirmLabel: 'Remove',
      onConfirm: () => runAndAnnounce(parentalLock.removePin, 'PIN removed'),
    });
  }

  const rows = [
    isUnlocked && {
      icon: 'lock-closed-outline',
      title: 'Lock now',
      subtitle: 'Locks are open until you leave Beamlet.',
      onPress: parentalLock.endUnlock,
    },
    {
      icon: 'keypad-outline',
      title: 'Change PIN',
      onPress: () => runAndAnnounce(parentalLock.setPin, 'PIN changed'),
    },
    {
      icon: 'help-circle-outline',
      title: 'Forgot PIN?',
      onPress: () => openSheet(ForgotPinSheet),
    },
    {
      icon: 'trash-outline',
      title: 'Remove PIN',
      titleColor: 'errorText',
      onPress: confirmRemoval,
    },
  ].filter(Boolean);

  return (
    <SettingsPage title="Parental PIN" hasBackButton>
      {hasPin ? (
        <>
          <EmptyState
            isCompact
            icon="shield-checkmark-outline"
            title="PIN is on"
            message="In Playlists, open the menu of a playlist or channel, or choose a category, to lock it."
          />
          <SettingsGroup>
            {rows.map(row => (
              <ListRow key={row.title} lineCount={0} {...row} />
            ))}
          </SettingsGroup>
        </>
      ) : (
        <EmptyState
          icon="lock-closed-outline"
          title="No PIN yet"
          message="Set a four-digit PIN to lock the playlists, categories and channels you choose."
          actions={[
            {
              label: 'Set PIN',
              icon: 'keypad-outline',
              onPress: () => runAndAnnounce(parentalLock.setPin, 'PIN set'),
            },
          ]}
        />
      )}
    </SettingsPage>
  );
}
