import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {useServices} from '../context/ServicesContext.js';
import {createThemedStyles, useTheme} from '../context/ThemeContext.jsx';
import {MINI_PLAYER_HEIGHT} from '../hooks/useMiniPlayerInset.js';
import {
  selectCanSeek,
  usePositionSec,
  useSession,
} from '../hooks/useSession.js';
import {useVisibleItem} from '../hooks/useVisibleItem.js';
import {MAX_BAR_FONT_SCALE, radius, space} from '../theme/tokens.js';
import {formatDuration, joinDetails} from '../utils/formatText.js';
import {AppText} from './AppText.jsx';
import {IconButton} from './IconButton.jsx';
import {ItemArtwork} from './ItemArtwork.jsx';
import {PlayPauseButton} from './PlayPauseButton.jsx';
import {SessionProgressBar} from './SessionProgressBar.jsx';
import {Touchable} from './Touchable.jsx';

const TEXT_BY_STATE = {
  connecting: 'Connecting…',
  loading: 'Loading…',
  buffering: 'Buffering…',
  ended: 'Finished',
  error: "Can't play",
};
const LINE_PROPS = {
  numberOfLines: 1,
  maxFontSizeMultiplier: MAX_BAR_FONT_SCALE,
};

function StatusLine() {
  const positionSec = usePositionSec();
  const {state, isLive, durationSec, receiver} = useSession(session => session);
  const timeLeft =
    durationSec && `${formatDuration(durationSec - positionSec)} left`;
  return (
    <AppText
      variant="secondary"
      color={state === 'error' ? 'errorText' : 'textSecondary'}
      {...LINE_PROPS}>
      {joinDetails(
        receiver?.friendlyName,
        TEXT_BY_STATE[state] ?? (isLive ? 'Live' : timeLeft),
      )}
    </AppText>
  );
}

/** The bar above the tabs while an item is on the TV. It opens Remote. */
export function MiniPlayer({style}) {
  const styles = useStyles();
  const {colors, isDark} = useTheme();
  const {casting, platform} = useServices();
  const {BlurView} = platform.components;
  const navigation = useNavigation();
  const item = useSession(state => state.item);
  const canSeek = useSession(selectCanSeek);
  const {title} = useVisibleItem(item);

  if (!item) {
    return null;
  }
  return (
    <View style={[styles.shadow, style]}>
      <View style={styles.bar}>
        <BlurView
          isDark={isDark}
          fallbackColor={colors.translucentSurface}
          style={StyleSheet.absoluteFill}
        />
        <Touchable
          aria-label={`Open remote for ${title}`}
          onPress={() => navigation.navigate('Remote')}
          style={styles.summary}>
          <ItemArtwork item={item} style={styles.art} />
          <View style={styles.texts}>
            <AppText variant="bodyBold" {...LINE_PROPS}>
              {title}
            </AppText>
            <StatusLine />
          </View>
        </Touchable>
        {canSeek && (
          <IconButton
            icon="replay-10"
            label="Back 10 seconds"
            size={26}
            onPress={() => casting.session.skip(-10)}
          />
        )}
        {item.kind === 'photo' ? (
          <IconButton
            icon="stop"
            label="Stop casting"
            onPress={() => casting.session.stopCasting()}
          />
        ) : (
          <PlayPauseButton size={26} />
        )}
        <SessionProgressBar trackColor="border" style={styles.progress} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  shadow: {borderRadius: radius.miniPlayer, boxShadow: colors.shadow},
  bar: {
    height: MINI_PLAYER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: space.xs,
    borderRadius: radius.miniPlayer,
    overflow: 'hidden',
  },
  summary: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: 10,
  },
  art: {width: 62, height: 42, borderRadius: radius.thumbnail},
  texts: {flex: 1},
  progress: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    bottom: 0,
    height: 2,
  },
}));
