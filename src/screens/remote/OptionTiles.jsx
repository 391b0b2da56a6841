import {View} from 'react-native';
import {useStore} from 'zustand';
import {AppText} from '../../components/AppText.jsx';
import {Icon} from '../../components/Icon.jsx';
import {Touchable} from '../../components/Touchable.jsx';
import {useServices} from '../../context/ServicesContext.js';
import {useSheets} from '../../context/SheetContext.jsx';
import {createThemedStyles} from '../../context/ThemeContext.jsx';
import {useNow} from '../../hooks/useNow.js';
import {usePlayOrderControls} from '../../hooks/usePlayOrderControls.js';
import {useSession} from '../../hooks/useSession.js';
import {ChoiceSheet} from '../../modals/ChoiceSheet.jsx';
import {SleepTimerSheet} from '../../modals/remote/SleepTimerSheet.jsx';
import {SubtitleStyleSheet} from '../../modals/remote/SubtitleStyleSheet.jsx';
import {TracksSheet} from '../../modals/remote/TracksSheet.jsx';
import {MAX_BAR_FONT_SCALE, radius, space} from '../../theme/tokens.js';
import {formatClock} from '../../utils/formatText.js';

const SPEED_OPTIONS = [0.5, 0.75, 1, 1.25, 1.5, 1.75, 2].map(speed => ({
  value: speed,
  label: speed === 1 ? 'Normal' : `${speed}×`,
}));

/** With a `disabledReason`, a press shows the reason instead of acting. */
function Tile({name, icon, label, isActive, disabledReason, onPress}) {
  const styles = useStyles();
  const {notices} = useServices();
  return (
    <Touchable
      aria-label={name}
      accessibilityHint={disabledReason ?? undefined}
      accessibilityValue={{text: label}}
      accessibilityState={{disabled: Boolean(disabledReason)}}
      onPress={
        disabledReason ? () => notices.show({message: disabledReason}) : onPress
      }
      style={[styles.tile, Boolean(disabledReason) && styles.disabledTile]}>
      <Icon name={icon} color={isActive ? 'accentText' : 'text'} />
      <AppText
        variant="label"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {label}
      </AppText>
    </Touchable>
  );
}

function selectSpeedDisabledReason({isLive, capabilities}) {
  if (isLive) {
    return "Speed can't be changed on a live stream";
  }
  return capabilities?.rate === false ? "This TV can't change speed" : null;
}

function SpeedTile() {
  const {session} = useServices().casting;
  const {openSheet} = useSheets();
  const speed = useSession(state => state.speed);
  return (
    <Tile
      name="Speed"
      icon="speed"
      label={`${speed}×`}
      isActive={speed !== 1}
      disabledReason={useSession(selectSpeedDisabledReason)}
      onPress={() =>
        openSheet(ChoiceSheet, {
          title: 'Speed',
          options: SPEED_OPTIONS,
          value: speed,
          onChange: session.setSpeed,
        })
      }
    />
  );
}

function SubtitleTiles() {
  const {openSheet} = useSheets();
  const activeLabel = useStore(
    useServices().casting.tracks.store,
    ({subtitleOptions, activeSubtitleId}) =>
      subtitleOptions.find(({id}) => id === activeSubtitleId)?.label,
  );
  return (
    <>
      <Tile
        name="Subtitles and audio"
        icon="subtitles"
        label={activeLabel ?? 'Tracks'}
        isActive={activeLabel !== undefined}
        onPress={() => openSheet(TracksSheet)}
      />
      <Tile
        name="Subtitle style"
        icon="text"
        label="Style"
        onPress={() => openSheet(SubtitleStyleSheet)}
      />
    </>
  );
}

function MusicTiles() {
  return usePlayOrderControls().map(control => (
    <Tile key={control.name} {...control} />
  ));
}

function CountdownTile({sleepAt, ...props}) {
  const nowMs = useNow(1000);
  return <Tile {...props} label={formatClock((sleepAt - nowMs) / 1000)} />;
}

function SleepTile() {
  const {openSheet} = useSheets();
  const {sleepAt, sleepEndOfItem} = useStore(
    useServices().casting.sleepTimer.store,
  );
  const isActive = sleepAt !== null || sleepEndOfItem;
  const props = {
    name: 'Sleep timer',
    icon: isActive ? 'moon' : 'moon-outline',
    isActive,
    onPress: () => openSheet(SleepTimerSheet),
  };
  return sleepAt === null ? (
    <Tile {...props} label={sleepEndOfItem ? 'At end' : 'Sleep'} />
  ) : (
    <CountdownTile key={sleepAt} sleepAt={sleepAt} {...props} />
  );
}

/** @param {{isMusic: boolean}} props Music has shuffle and repeat instead of subtitles. */
export function OptionTiles({isMusic}) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <SpeedTile />
      {isMusic ? <MusicTiles /> : <SubtitleTiles />}
      <SleepTile />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {flexDirection: 'row', gap: space.sm},
  tile: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: space.xs,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  disabledTile: {opacity: 0.45},
}));
