import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText.jsx';
import {Icon} from '../../components/Icon.jsx';
import {IconButton} from '../../components/IconButton.jsx';
import {Slider} from '../../components/Slider.jsx';
import {useServices} from '../../context/ServicesContext.js';
import {useSession} from '../../hooks/useSession.js';
import {MAX_BAR_FONT_SCALE, MIN_TOUCH_SIZE, space} from '../../theme/tokens.js';

export function VolumeControl() {
  const {session} = useServices().casting;
  const {volume, muted, isSupported} = useSession(state => ({
    volume: state.volume,
    muted: state.muted,
    isSupported: state.capabilities?.volume ?? true,
  }));

  if (!isSupported) {
    return (
      <View style={[styles.row, styles.unsupported]}>
        <Icon name="volume-high" color="textSecondary" />
        <AppText variant="secondary" color="textSecondary" style={styles.fill}>
          Use your TV&apos;s own remote for volume
        </AppText>
      </View>
    );
  }
  return (
    <View style={styles.row}>
      <IconButton
        icon={muted ? 'volume-mute' : 'volume-high'}
        label={muted ? 'Unmute' : 'Mute'}
        color={muted ? 'accentText' : 'text'}
        onPress={() => session.setMute(!muted)}
        style={styles.muteButton}
      />
      <Slider
        label="Volume"
        color={muted ? 'textSecondary' : 'text'}
        step={0.01}
        value={volume}
        onValueChange={session.setVolume}
        style={styles.fill}
      />
      <AppText
        variant="secondary"
        color="textSecondary"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.level}>
        {Math.round(volume * 100)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center'},
  unsupported: {gap: space.md},
  fill: {flex: 1},
  muteButton: {marginLeft: -10},
  level: {width: 36, textAlign: 'right'},
});
