import {useEffect} from 'react';
import {View} from 'react-native';
import {useStore} from 'zustand';
import {AppText} from '../../components/AppText.jsx';
import {Button} from '../../components/Button.jsx';
import {Icon} from '../../components/Icon.jsx';
import {Sheet} from '../../components/Sheet.jsx';
import {Touchable} from '../../components/Touchable.jsx';
import {useServices} from '../../context/ServicesContext.js';
import {useSheets} from '../../context/SheetContext.jsx';
import {createThemedStyles} from '../../context/ThemeContext.jsx';
import {useVisibleItem} from '../../hooks/useVisibleItem.js';
import {MIN_TOUCH_SIZE, space} from '../../theme/tokens.js';
import {AddByAddressSheet} from './AddByAddressSheet.jsx';
import {DiscoveryStatus} from './DiscoveryStatus.jsx';
import {ReceiverRow} from './ReceiverRow.jsx';
import {TvHelpSheet} from './TvHelpSheet.jsx';

function SessionActions({onDone}) {
  const styles = useStyles();
  const {session} = useServices().casting;
  const hasItem = useStore(session.store, state => state.item !== null);
  const isServedByPhone = useStore(
    session.store,
    state => state.isServedByPhone,
  );
  const runThenClose = action => () => {
    action();
    onDone();
  };

  return (
    <View style={styles.sessionActions}>
      <View style={styles.buttons}>
        <Button
          label="Disconnect"
          variant="secondary"
          onPress={runThenClose(session.disconnect)}
          style={styles.button}
        />
        {hasItem && (
          <Button
            label="Stop casting"
            onPress={runThenClose(session.stopCasting)}
            style={styles.button}
          />
        )}
      </View>
      {hasItem && (
        <AppText variant="secondary" color="textSecondary" style={styles.note}>
          {isServedByPhone
            ? 'This plays from your phone, so disconnecting stops it.'
            : 'The TV keeps playing when you disconnect.'}
        </AppText>
      )}
    </View>
  );
}

function PickerFooter({onAdded}) {
  const styles = useStyles();
  const {openSheet} = useSheets();
  const hasWifi = useStore(
    useServices().casting.devices.store,
    state => state.phase !== 'noWifi',
  );
  return (
    <View style={styles.footer}>
      <Touchable
        aria-label="Ensure same Wi-Fi. Help"
        onPress={() => openSheet(TvHelpSheet)}
        style={styles.hint}>
        <Icon name="help-circle-outline" size={20} color="textSecondary" />
        <AppText variant="secondary" color="textSecondary">
          Ensure same Wi-Fi
        </AppText>
      </Touchable>
      <Button
        variant="text"
        label="Add by IP address"
        disabled={!hasWifi}
        onPress={() => openSheet(AddByAddressSheet, {onAdded})}
      />
    </View>
  );
}

/** Lists the TVs on the network, and closes once the chosen one is connected. */
export function DevicePickerSheet({close}) {
  const {devices, session} = useServices().casting;
  const {receivers, lastUsedId} = useStore(devices.store);
  const connectedReceiver = useStore(session.store, state => state.receiver);
  const pendingItem = useStore(session.store, state => state.pendingItem);
  const pendingTitle = useVisibleItem(pendingItem).title;

  useEffect(() => devices.startDiscovery(), [devices]);
  useEffect(
    () =>
      session.store.subscribe(({receiver}, previousState) => {
        if (receiver && receiver.id !== previousState.receiver?.id) {
          close();
        }
      }),
    [session, close],
  );

  const isListed = receivers.some(({id}) => id === connectedReceiver?.id);
  const listedReceivers =
    connectedReceiver && !isListed
      ? [connectedReceiver, ...receivers]
      : receivers;

  function selectReceiver(receiver) {
    if (receiver.id === connectedReceiver?.id) {
      close();
    } else {
      session.connect(receiver);
    }
  }

  return (
    <Sheet
      title="Cast to"
      subtitle={pendingTitle}
      onDismiss={session.cancelPendingItem}>
      {listedReceivers.map(receiver => (
        <ReceiverRow
          key={receiver.id}
          receiver={receiver}
          isLastUsed={receiver.id === lastUsedId}
          onPress={() => selectReceiver(receiver)}
        />
      ))}
      <DiscoveryStatus hasReceivers={listedReceivers.length > 0} />
      {connectedReceiver && !pendingItem && <SessionActions onDone={close} />}
      <PickerFooter onAdded={selectReceiver} />
    </Sheet>
  );
}

const useStyles = createThemedStyles(colors => ({
  sessionActions: {
    gap: space.sm,
    marginTop: space.lg,
    paddingHorizontal: space.gutter,
  },
  buttons: {flexDirection: 'row', flexWrap: 'wrap', gap: space.sm},
  button: {flexGrow: 1},
  note: {textAlign: 'center'},
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginTop: space.lg,
    marginHorizontal: space.gutter,
    paddingTop: space.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  hint: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
}));
