import {Platform, StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText.jsx';
import {Button} from '../../components/Button.jsx';
import {Sheet} from '../../components/Sheet.jsx';
import {space} from '../../theme/tokens.js';

const ERASE_STEPS = Platform.select({
  ios: 'Settings › General › iPhone Storage › Beamlet › Delete App, then install Beamlet again.',
  default: 'Settings › Apps › Beamlet › Storage › Clear storage.',
});

/** Gives the steps but no shortcut, because a child can open this sheet too. */
export function ForgotPinSheet({close}) {
  return (
    <Sheet title="Forgot your PIN?">
      <View style={styles.content}>
        <AppText color="textSecondary">
          The PIN can't be reset inside Beamlet. The only way out is to erase
          the app's data in your phone's settings:
        </AppText>
        <AppText variant="bodyBold">{ERASE_STEPS}</AppText>
        <AppText color="textSecondary">
          That also erases your playlists, bookmarks, history and Up Next.
        </AppText>
        <Button label="Got it" onPress={close} style={styles.button} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: {gap: space.md, paddingHorizontal: space.gutter},
  button: {marginTop: space.sm},
});
