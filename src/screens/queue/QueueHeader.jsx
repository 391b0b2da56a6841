import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import {useStore} from 'zustand';
import {AppText} from '../../components/AppText.jsx';
import {Button} from '../../components/Button.jsx';
import {Chip} from '../../components/Chip.jsx';
import {ItemArtwork} from '../../components/ItemArtwork.jsx';
import {SectionHeader} from '../../components/SectionHeader.jsx';
import {SessionProgressBar} from '../../components/SessionProgressBar.jsx';
import {ToggleRow} from '../../components/ToggleRow.jsx';
import {Touchable} from '../../components/Touchable.jsx';
import {useServices} from '../../context/ServicesContext.js';
import {useSheets} from '../../context/SheetContext.jsx';
import {createThemedStyles} from '../../context/ThemeContext.jsx';
import {usePlayOrderControls} from '../../hooks/usePlayOrderControls.js';
import {useSession} from '../../hooks/useSession.js';
import {useVisibleItem} from '../../hooks/useVisibleItem.js';
import {ConfirmSheet} from '../../modals/ConfirmSheet.jsx';
import {radius, space} from '../../theme/tokens.js';
import {
  formatCount,
  formatDuration,
  joinDetails,
} from '../../utils/formatText.js';

function summarizeItems(items) {
  const kinds = new Set(items.map(item => item.kind));
  const kindNoun = {video: 'video', audio: 'track', photo: 'photo'}[
    items[0].kind
  ];
  const totalSec = items.reduce(
    (sum, item) => sum + (item.durationSec ?? 0),
    0,
  );
  return joinDetails(
    formatCount(items.length, kinds.size === 1 ? kindNoun : 'item'),
    totalSec > 0 && formatDuration(totalSec),
  );
}

function NowPlayingCard({item}) {
  const styles = useStyles();
  const navigation = useNavigation();
  const {title} = useVisibleItem(item);
  return (
    <Touchable
      aria-label={`Now playing: ${title}`}
      onPress={() => navigation.navigate('Remote')}
      style={styles.card}>
      <ItemArtwork item={item} style={styles.art} />
      <View style={styles.cardTexts}>
        <AppText variant="labelBold" color="textSecondary">
          NOW PLAYING
        </AppText>
        <AppText variant="bodyBold" numberOfLines={2}>
          {title}
        </AppText>
        <SessionProgressBar style={styles.progress} />
      </View>
    </Touchable>
  );
}

function PlayOrderChips() {
  const styles = useStyles();
  return (
    <View style={styles.chips}>
      {usePlayOrderControls().map(({name, icon, label, isActive, onPress}) => (
        <Chip key={name} isSelected={isActive} {...{icon, label, onPress}} />
      ))}
    </View>
  );
}

/** Everything above the rows of Up Next. */
export function QueueHeader() {
  const styles = useStyles();
  const {casting, settings} = useServices();
  const {openSheet} = useSheets();
  const {items, nextItem} = useStore(casting.queue.store);
  const autoPlayNext = useStore(settings.store, state => state.autoPlayNext);
  const currentItem = useSession(state => state.item);

  function confirmClear() {
    openSheet(ConfirmSheet, {
      title: 'Clear Up Next?',
      message: "Everything waiting is removed. What's playing now carries on.",
      confirmLabel: 'Clear Up Next',
      onConfirm: casting.queue.clear,
    });
  }

  return (
    <View>
      {currentItem && <NowPlayingCard item={currentItem} />}
      {!currentItem && nextItem && (
        <Button
          icon="cast"
          label="Play on TV"
          onPress={() => casting.session.castQueueItem(nextItem.id)}
          style={styles.playButton}
        />
      )}
      <ToggleRow
        title="Auto-play"
        value={autoPlayNext}
        onChange={value => settings.updateSettings({autoPlayNext: value})}
      />
      <PlayOrderChips />
      {items.length > 0 && (
        <SectionHeader
          title={summarizeItems(items)}
          action={{label: 'Clear', onPress: confirmClear}}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    marginHorizontal: space.gutter,
    marginVertical: space.xs,
    padding: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  art: {width: 104, height: 60, borderRadius: radius.thumbnail},
  cardTexts: {flex: 1},
  progress: {marginTop: space.sm},
  playButton: {marginHorizontal: space.gutter, marginVertical: space.xs},
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.sm,
    paddingHorizontal: space.gutter,
  },
}));
