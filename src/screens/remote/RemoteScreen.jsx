import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {ScrollView, StyleSheet, View, useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {describeItemSource} from '../../casting/describeItem.js';
import {AppText} from '../../components/AppText.jsx';
import {Button} from '../../components/Button.jsx';
import {CastButton} from '../../components/CastButton.jsx';
import {IconButton} from '../../components/IconButton.jsx';
import {ItemArtwork} from '../../components/ItemArtwork.jsx';
import {Screen} from '../../components/Screen.jsx';
import {useServices} from '../../context/ServicesContext.js';
import {ForcedScheme, useTheme} from '../../context/ThemeContext.jsx';
import {useSession} from '../../hooks/useSession.js';
import {useVisibleItem} from '../../hooks/useVisibleItem.js';
import {MAX_BAR_FONT_SCALE, radius, space} from '../../theme/tokens.js';
import {joinDetails} from '../../utils/formatText.js';
import {NextItemCard} from './NextItemCard.jsx';
import {OptionTiles} from './OptionTiles.jsx';
import {SeekBar} from './SeekBar.jsx';
import {SessionBanners} from './SessionBanners.jsx';
import {TransportControls} from './TransportControls.jsx';
import {VolumeControl} from './VolumeControl.jsx';

const HEADING_BY_STATE = {
  connecting: 'Connecting to',
  loading: 'Loading on',
  buffering: 'Buffering on',
  paused: 'Paused on',
  ended: 'Finished on',
  error: 'Connected to',
};
// The height of everything but the art, at the default text size.
const CONTROLS_HEIGHT_BY_KIND = {video: 545, audio: 545, photo: 330};
const MIN_ART_HEIGHT = 120;

function RemoteHeader() {
  const navigation = useNavigation();
  const {state, receiver} = useSession(session => session);
  const lineProps = {
    numberOfLines: 1,
    maxFontSizeMultiplier: MAX_BAR_FONT_SCALE,
  };
  return (
    <View style={styles.header}>
      <IconButton
        icon="chevron-down"
        label="Close remote"
        size={26}
        onPress={() => navigation.goBack()}
      />
      <View style={styles.headerTexts}>
        <AppText variant="secondary" color="textSecondary" {...lineProps}>
          {HEADING_BY_STATE[state] ?? 'Playing on'}
        </AppText>
        <AppText variant="bodyBold" {...lineProps}>
          {receiver?.friendlyName ?? 'TV'}
        </AppText>
      </View>
      <CastButton />
    </View>
  );
}

function RemoteControls({item, style}) {
  const {session} = useServices().casting;
  const {title} = useVisibleItem(item);
  const isPhoto = item.kind === 'photo';
  return (
    <View style={[styles.controls, style]}>
      <View>
        <AppText variant="headline" role="heading" numberOfLines={2}>
          {title}
        </AppText>
        <AppText color="textSecondary" numberOfLines={1}>
          {joinDetails(
            describeItemSource(item),
            item.kind === 'video' && item.height && `${item.height}p`,
          )}
        </AppText>
      </View>
      <SessionBanners />
      {!isPhoto && <SeekBar />}
      <TransportControls isPhoto={isPhoto} />
      {!isPhoto && <VolumeControl />}
      {!isPhoto && <OptionTiles isMusic={item.kind === 'audio'} />}
      <NextItemCard />
      <Button
        variant="text"
        label="Stop casting"
        onPress={() => session.stopCasting()}
      />
    </View>
  );
}

function RemoteContent({item}) {
  const {LinearGradient} = useServices().platform.components;
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const {width, height} = useWindowDimensions();
  const isLandscape = width > height;
  const maxArtWidth = isLandscape ? width * 0.36 : width - 2 * space.xl;
  const freeHeight = height - insets.top - insets.bottom;
  const maxArtHeight = isLandscape
    ? freeHeight - 100
    : Math.max(MIN_ART_HEIGHT, freeHeight - CONTROLS_HEIGHT_BY_KIND[item.kind]);
  const aspectRatio = item.kind === 'video' ? 16 / 9 : 1;
  const artWidth = Math.min(maxArtWidth, maxArtHeight * aspectRatio);

  return (
    <Screen>
      <LinearGradient
        colors={colors.remoteGradient}
        locations={[0, 0.4, 0.62]}
        style={StyleSheet.absoluteFill}
      />
      <RemoteHeader />
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[
          styles.content,
          isLandscape && styles.landscapeContent,
          {paddingBottom: insets.bottom + space.sm},
        ]}>
        <ItemArtwork
          item={item}
          iconSize={56}
          style={[
            styles.art,
            isLandscape && styles.landscapeArt,
            {width: artWidth, height: artWidth / aspectRatio},
          ]}
        />
        <RemoteControls
          item={item}
          style={isLandscape && styles.landscapeControls}
        />
      </ScrollView>
    </Screen>
  );
}

/** The remote control. It closes itself when nothing is on the TV. */
export function RemoteScreen({navigation}) {
  const item = useSession(state => state.item);
  const hasItem = item !== null;

  useEffect(() => {
    if (!hasItem) {
      navigation.goBack();
    }
  }, [hasItem, navigation]);

  return (
    <ForcedScheme scheme="dark">
      {hasItem ? <RemoteContent item={item} /> : <Screen />}
    </ForcedScheme>
  );
}

const styles = StyleSheet.create({
  header: {
    height: 60,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 6,
  },
  headerTexts: {flex: 1, alignItems: 'center'},
  content: {
    flexGrow: 1,
    gap: 20,
    paddingHorizontal: space.xl,
    paddingTop: space.md,
  },
  landscapeContent: {flexDirection: 'row', gap: 32},
  art: {alignSelf: 'center', borderRadius: radius.miniPlayer},
  landscapeArt: {alignSelf: 'flex-start'},
  landscapeControls: {flex: 1},
  controls: {flexGrow: 1, justifyContent: 'space-between', gap: 10},
});
