import {View} from 'react-native';
import {AppText} from '../../components/AppText.jsx';
import {Artwork} from '../../components/Artwork.jsx';
import {Badge} from '../../components/Badge.jsx';
import {PictureButton} from '../../components/PictureButton.jsx';
import {Touchable} from '../../components/Touchable.jsx';
import {createThemedStyles, useTheme} from '../../context/ThemeContext.jsx';
import {selectTint} from '../../theme/colors.js';
import {radius, space} from '../../theme/tokens.js';
import {formatCount} from '../../utils/formatText.js';
import {getDisplayHost} from '../../utils/urls.js';
import {getPageTitle} from './pageLabels.js';
import {useDetectedVideos} from './useTabState.js';

const RING_WIDTH = 2;

/** The picture of the page's video, else the page's tile on its tint. */
function TabPicture({tab, title}) {
  const styles = useStyles();
  const tint = selectTint(useTheme().colors, title);
  const videos = useDetectedVideos(tab.id);
  const uri = videos.find(video => video.thumbnailUrl)?.thumbnailUrl;
  return (
    <View style={[styles.picture, {backgroundColor: tint.background}]}>
      <Artwork
        uri={uri}
        title={title}
        icon={tab.url ? undefined : 'compass-outline'}
        isPrivate={tab.isPrivate}
        style={uri ? styles.thumbnail : styles.tile}
      />
      {videos.length > 0 && (
        <Badge
          label={formatCount(videos.length, 'video')}
          style={styles.badge}
        />
      )}
    </View>
  );
}

/**
 * @param {object} props
 * @param {import('../../browser/tabs/createTabs.js').Tab} props.tab
 * @param {boolean} props.isActive
 * @param {() => void} props.onPress
 * @param {() => void} props.onClose
 */
export function TabCard({tab, isActive, onPress, onClose, style}) {
  const styles = useStyles();
  const title = getPageTitle(tab);
  return (
    <View style={[styles.ring, isActive && styles.activeRing, style]}>
      <Touchable
        aria-label={title}
        aria-selected={isActive}
        onPress={onPress}
        style={[styles.card, tab.isPrivate && styles.privateCard]}>
        <TabPicture tab={tab} title={title} />
        <View style={styles.texts}>
          <AppText
            variant="bodyBold"
            color={tab.isPrivate ? 'privateText' : 'text'}
            numberOfLines={1}>
            {title}
          </AppText>
          <AppText
            variant="secondary"
            color={tab.isPrivate ? 'privateTextSecondary' : 'textSecondary'}
            numberOfLines={1}>
            {getDisplayHost(tab.url) || 'Start page'}
          </AppText>
        </View>
      </Touchable>
      <PictureButton icon="close" label={`Close ${title}`} onPress={onClose} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  ring: {
    padding: RING_WIDTH,
    borderWidth: RING_WIDTH,
    borderColor: 'transparent',
    borderRadius: radius.card + 2 * RING_WIDTH,
  },
  activeRing: {borderColor: colors.accentText},
  card: {
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  privateCard: {backgroundColor: colors.privateSurface},
  picture: {aspectRatio: 3 / 2, alignItems: 'center', justifyContent: 'center'},
  thumbnail: {position: 'absolute', inset: 0, borderRadius: 0},
  tile: {
    width: 52,
    height: 52,
    borderRadius: 16,
    backgroundColor: colors.background,
  },
  badge: {position: 'absolute', left: space.sm, bottom: space.sm},
  texts: {paddingHorizontal: space.md, paddingVertical: 10},
}));
