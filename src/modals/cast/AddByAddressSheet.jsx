import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button.jsx';
import {Sheet} from '../../components/Sheet.jsx';
import {TextField} from '../../components/TextField.jsx';
import {useServices} from '../../context/ServicesContext.js';
import {space} from '../../theme/tokens.js';

/** @param {{onAdded: (receiver: import('../../receivers/receiverTypes.js').ReceiverInfo) => void}} props */
export function AddByAddressSheet({onAdded, close}) {
  const {devices} = useServices().casting;
  const [address, setAddress] = useState('');
  const [errorMessage, setErrorMessage] = useState(null);
  const [isSearching, setIsSearching] = useState(false);

  async function submitAddress() {
    setErrorMessage(null);
    setIsSearching(true);
    const result = await devices.addByAddress(address);
    setIsSearching(false);
    if (result.receiver) {
      close();
      onAdded(result.receiver);
    } else {
      setErrorMessage(result.errorMessage);
    }
  }

  return (
    <Sheet title="Add by IP address">
      <View style={styles.form}>
        <TextField
          label="TV's IP address"
          placeholder="192.168.1.20"
          hint="You'll find it in the TV's network settings."
          error={errorMessage}
          value={address}
          onChangeText={setAddress}
          onSubmitEditing={submitAddress}
          inputMode="decimal"
          autoFocus
        />
        <Button
          label={isSearching ? 'Looking for the TV…' : 'Connect'}
          isBusy={isSearching}
          onPress={submitAddress}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  form: {gap: space.lg, paddingHorizontal: space.gutter},
});
