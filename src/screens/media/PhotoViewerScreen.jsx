import {useEffect, useState} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStore} from 'zustand';
import {AppText} from '../../components/AppText.jsx';
import {CastButton} from '../../components/CastButton.jsx';
import {IconButton} from '../../components/IconButton.jsx';
import {Screen} from '../../components/Screen.jsx';
import {useServices} from '../../context/ServicesContext.js';
import {createThemedStyles, ForcedScheme} from '../../context/ThemeContext.jsx';
import {getAssetTitle} from '../../media/mediaItems.js';
import {MAX_BAR_FONT_SCALE, space} from '../../theme/tokens.js';
import {PhotoControls} from './viewer/PhotoControls.jsx';
import {PhotoPager} from './viewer/PhotoPager.jsx';

const DATE_FORMAT = {day: 'numeric', month: 'long', year: 'numeric'};

function PhotoHeader({onClose}) {
  const styles = useStyles();
  const {store} = useServices().media.photoViewer;
  const photo = useStore(store, ({photos, index}) => photos[index]);
  const textProps = {
    numberOfLines: 1,
    maxFontSizeMultiplier: MAX_BAR_FONT_SCALE,
  };
  return (
    <View style={styles.header}>
      <IconButton
        icon="close"
        label="Close photo"
        size={26}
        onPress={onClose}
      />
      <View style={styles.titles}>
        <AppText variant="bodyBold" role="heading" {...textProps}>
          {getAssetTitle(photo)}
        </AppText>
        {photo.createdAtMs > 0 && (
          <AppText
            variant="secondary"
            color="onPictureSecondary"
            {...textProps}>
            {new Date(photo.createdAtMs).toLocaleDateString('en', DATE_FORMAT)}
          </AppText>
        )}
      </View>
      <CastButton />
    </View>
  );
}

function PhotoViewer({onClose}) {
  const styles = useStyles();
  const {top, bottom, left, right} = useSafeAreaInsets();
  const [areBarsVisible, setAreBarsVisible] = useState(true);
  const barStyle = [styles.bar, {paddingLeft: left, paddingRight: right}];
  return (
    <Screen background="pictureBackground">
      <PhotoPager onTap={() => setAreBarsVisible(isVisible => !isVisible)} />
      {areBarsVisible && (
        <>
          <View style={[barStyle, {top: 0, paddingTop: top}]}>
            <PhotoHeader onClose={onClose} />
          </View>
          <View style={[barStyle, {bottom: 0, paddingBottom: bottom}]}>
            <PhotoControls />
          </View>
        </>
      )}
    </Screen>
  );
}

/** Shows the photos last given to `photoViewer.openPhotos`. */
export function PhotoViewerScreen({navigation}) {
  const {photoViewer} = useServices().media;
  useEffect(() => photoViewer.closeViewer, [photoViewer]);
  return (
    <ForcedScheme scheme="dark">
      <PhotoViewer onClose={() => navigation.goBack()} />
    </ForcedScheme>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    backgroundColor: colors.pictureScrim,
  },
  header: {
    height: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: 6,
  },
  titles: {flex: 1, alignItems: 'center'},
}));
