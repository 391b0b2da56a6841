import {FlatList, View} from 'react-native';
import {useStore} from 'zustand';
import {useServices} from '../context/ServicesContext.js';
import {useSheets} from '../context/SheetContext.jsx';
import {createThemedStyles} from '../context/ThemeContext.jsx';
import {useVisibleItem} from '../hooks/useVisibleItem.js';
import {MenuSheet} from '../modals/MenuSheet.jsx';
import {radius, space} from '../theme/tokens.js';
import {formatClock, formatDuration} from '../utils/formatText.js';
import {Icon} from './Icon.jsx';
import {PictureCard} from './PictureCard.jsx';
import {PictureButton} from './PictureButton.jsx';
import {ProgressBar} from './ProgressBar.jsx';
import {SectionHeader} from './SectionHeader.jsx';

function ResumeCard({point}) {
  const styles = useStyles();
  const {resumePoints} = useServices().casting;
  const {openSheet} = useSheets();
  const {title, artUrl, isLocked} = useVisibleItem(point.item);
  const {itemKey, positionSec, durationSec} = point;
  const resumeItem = () => resumePoints.resumeItem(itemKey);

  function openMenu() {
    openSheet(MenuSheet, {
      title,
      items: [
        {
          icon: 'play-outline',
          label: `Resume from ${formatClock(positionSec)}`,
          onPress: resumeItem,
        },
        {
          icon: 'trash-outline',
          label: 'Remove',
          isDestructive: true,
          onPress: () => resumePoints.removePoint(itemKey),
        },
      ],
    });
  }

  return (
    <View style={styles.card}>
      <PictureCard
        aria-label={`Resume ${title}`}
        title={title}
        subtitle={`${formatDuration(durationSec - positionSec)} left`}
        uri={artUrl}
        icon={isLocked ? 'lock-closed' : undefined}
        onPress={resumeItem}
        onLongPress={openMenu}
        accessory={
          <View style={styles.playCircle}>
            <Icon name="play" size={16} color="onPictureButton" />
          </View>
        }>
        <ProgressBar
          fraction={positionSec / durationSec}
          trackColor="pictureTrack"
          style={styles.progress}
        />
      </PictureCard>
      <PictureButton label={`More options for ${title}`} onPress={openMenu} />
    </View>
  );
}

/** The row of resume points, with its heading. Renders nothing when empty. */
export function ContinueWatching() {
  const styles = useStyles();
  const {resumePoints} = useServices().casting;
  const points = useStore(resumePoints.store, state => state.points);
  if (points.length === 0) {
    return null;
  }
  return (
    <View>
      <SectionHeader title="Continue Watching" />
      <FlatList
        horizontal
        data={points}
        initialNumToRender={4}
        keyExtractor={point => point.itemKey}
        renderItem={({item}) => <ResumeCard point={item} />}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.list}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  list: {gap: space.md, paddingHorizontal: space.gutter},
  card: {width: 224},
  playCircle: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    paddingLeft: 2,
    borderRadius: radius.pill,
    backgroundColor: colors.pictureButton,
  },
  progress: {position: 'absolute', left: 0, right: 0, bottom: 0},
}));
