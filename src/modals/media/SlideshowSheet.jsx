import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {AppText} from '../../components/AppText.jsx';
import {Button} from '../../components/Button.jsx';
import {Sheet} from '../../components/Sheet.jsx';
import {Slider} from '../../components/Slider.jsx';
import {useServices} from '../../context/ServicesContext.js';
import {
  MAX_SLIDESHOW_SEC,
  MIN_SLIDESHOW_SEC,
} from '../../media/photos/createPhotoViewer.js';
import {space} from '../../theme/tokens.js';

/** Sets how long the slideshow shows each photo. */
export function SlideshowSheet({close}) {
  const {media, settings} = useServices();
  const {photoViewer} = media;
  const slideshowSec = useStore(settings.store, state => state.slideshowSec);
  const isRunning = useStore(
    photoViewer.store,
    state => state.isSlideshowRunning,
  );
  // A slider that follows the setting jumps back while it is dragged.
  const [initialSec] = useState(slideshowSec);

  function startSlideshow() {
    close();
    photoViewer.setSlideshowRunning(true);
  }

  return (
    <Sheet title="Slideshow" subtitle="How long each photo stays" hasSliders>
      <View style={styles.content}>
        <AppText variant="tabTitle" style={styles.value}>
          {slideshowSec} seconds
        </AppText>
        <View style={styles.sliderRow}>
          <AppText variant="secondary" color="textSecondary">
            {MIN_SLIDESHOW_SEC} s
          </AppText>
          <Slider
            label="Seconds per photo"
            minimumValue={MIN_SLIDESHOW_SEC}
            maximumValue={MAX_SLIDESHOW_SEC}
            step={1}
            value={initialSec}
            onValueChange={photoViewer.setSlideshowInterval}
            style={styles.slider}
          />
          <AppText variant="secondary" color="textSecondary">
            {MAX_SLIDESHOW_SEC} s
          </AppText>
        </View>
        {isRunning ? (
          <Button label="Done" onPress={close} />
        ) : (
          <Button
            label="Start slideshow"
            icon="play"
            onPress={startSlideshow}
          />
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: {gap: space.md, paddingHorizontal: space.gutter},
  value: {textAlign: 'center'},
  sliderRow: {flexDirection: 'row', alignItems: 'center', gap: space.md},
  slider: {flex: 1},
});
