import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {AppText} from '../../../components/AppText.jsx';
import {Button} from '../../../components/Button.jsx';
import {Icon} from '../../../components/Icon.jsx';
import {IconButton} from '../../../components/IconButton.jsx';
import {Touchable} from '../../../components/Touchable.jsx';
import {useServices} from '../../../context/ServicesContext.js';
import {useSheets} from '../../../context/SheetContext.jsx';
import {SlideshowSheet} from '../../../modals/media/SlideshowSheet.jsx';
import {MAX_BAR_FONT_SCALE, space} from '../../../theme/tokens.js';
import {useIsOnTv} from '../useIsOnTv.js';

function TvStatus({photo, isSending}) {
  const {casting, media} = useServices();
  const {receiver, state} = useStore(casting.session.store);
  const isOnTv = useIsOnTv(photo) && state !== 'error';
  if (receiver === null || !(isOnTv || isSending)) {
    return (
      <Button
        label="Show on TV"
        icon="cast"
        onPress={media.photoViewer.castPhoto}
        style={styles.castButton}
      />
    );
  }
  return (
    <View style={styles.status}>
      <Icon name="cast-connected" size={16} color="onToastAccent" />
      <AppText
        variant="secondaryBold"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.statusText}>
        Showing on {receiver.friendlyName}
      </AppText>
    </View>
  );
}

function LabelledButton({icon, label, color = 'onPicture', ...props}) {
  return (
    <Touchable aria-label={label} style={styles.labelledButton} {...props}>
      <Icon name={icon} size={26} color={color} />
      <AppText
        variant="label"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {label}
      </AppText>
    </Touchable>
  );
}

/** The viewer's bottom controls. */
export function PhotoControls() {
  const {media, settings} = useServices();
  const {photoViewer} = media;
  const {openSheet} = useSheets();
  const {photos, index, isSlideshowRunning, isSending} = useStore(
    photoViewer.store,
  );
  const slideshowSec = useStore(settings.store, state => state.slideshowSec);
  const hasOnePhoto = photos.length === 1;
  return (
    <View style={styles.controls}>
      <TvStatus photo={photos[index]} isSending={isSending} />
      <View style={styles.row}>
        <IconButton
          icon="chevron-back"
          label="Previous photo"
          size={26}
          disabled={index === 0}
          onPress={() => photoViewer.showPhoto(index - 1)}
        />
        <LabelledButton
          icon="rotate-right"
          label="Rotate"
          onPress={photoViewer.rotatePhoto}
        />
        <LabelledButton
          icon={isSlideshowRunning ? 'pause-circle' : 'play-circle-outline'}
          label={isSlideshowRunning ? 'Pause' : 'Slideshow'}
          aria-label={`${isSlideshowRunning ? 'Pause' : 'Start'} slideshow`}
          color={isSlideshowRunning ? 'onToastAccent' : 'onPicture'}
          disabled={hasOnePhoto}
          onPress={() => photoViewer.setSlideshowRunning(!isSlideshowRunning)}
        />
        <LabelledButton
          icon="timer-outline"
          label={`${slideshowSec} s`}
          aria-label={`Slideshow speed, ${slideshowSec} seconds per photo`}
          disabled={hasOnePhoto}
          onPress={() => openSheet(SlideshowSheet)}
        />
        <IconButton
          icon="chevron-forward"
          label="Next photo"
          size={26}
          disabled={index === photos.length - 1}
          onPress={() => photoViewer.showPhoto(index + 1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // In landscape the status and the buttons share one line.
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: space.xl,
    rowGap: space.sm,
    padding: space.sm,
  },
  castButton: {marginVertical: space.xs},
  status: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.xs,
  },
  statusText: {flexShrink: 1},
  row: {
    width: '100%',
    maxWidth: 420,
    flexDirection: 'row',
    alignItems: 'center',
  },
  labelledButton: {
    flex: 1,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
});
