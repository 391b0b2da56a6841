import {StyleSheet, View} from 'react-native';
import {AppText} from '../components/AppText.jsx';
import {Button} from '../components/Button.jsx';
import {Sheet} from '../components/Sheet.jsx';
import {space} from '../theme/tokens.js';

/**
 * Asks before an action.
 *
 * @param {object} props
 * @param {string} props.title
 * @param {string} props.message
 * @param {string} props.confirmLabel
 * @param {string} [props.cancelLabel]
 * @param {() => void} props.onConfirm
 * @param {() => void} [props.onCancel] Also called on dismissal.
 */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onCancel,
  close,
}) {
  const closeThenCall = callback => () => {
    close();
    callback?.();
  };
  return (
    <Sheet title={title} onDismiss={onCancel}>
      <View style={styles.content}>
        <AppText color="textSecondary" style={styles.message}>
          {message}
        </AppText>
        <Button label={confirmLabel} onPress={closeThenCall(onConfirm)} />
        <Button
          label={cancelLabel}
          variant="secondary"
          onPress={closeThenCall(onCancel)}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: {gap: space.md, paddingHorizontal: space.gutter},
  message: {marginBottom: space.sm},
});
