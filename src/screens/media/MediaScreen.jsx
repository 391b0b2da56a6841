import {useEffect, useState} from 'react';
import {StyleSheet} from 'react-native';
import {IconButton} from '../../components/IconButton.jsx';
import {Screen} from '../../components/Screen.jsx';
import {ScreenHeader} from '../../components/ScreenHeader.jsx';
import {SegmentedControl} from '../../components/SegmentedControl.jsx';
import {useServices} from '../../context/ServicesContext.js';
import {space} from '../../theme/tokens.js';
import {MusicSection} from './MusicSection.jsx';
import {PhotosSection} from './PhotosSection.jsx';
import {VideosSection} from './VideosSection.jsx';

const SEGMENTS = [
  {value: 'video', label: 'Videos'},
  {value: 'photo', label: 'Photos'},
  {value: 'audio', label: 'Music'},
];

export function MediaScreen() {
  const {library, fileIntake} = useServices().media;
  const [kind, setKind] = useState('video');

  useEffect(() => {
    library.checkPermissions();
  }, [library]);

  return (
    <Screen>
      <ScreenHeader title="Media">
        <IconButton
          icon="folder-open-outline"
          label="Open a file"
          size={24}
          onPress={fileIntake.pickFiles}
        />
      </ScreenHeader>
      <SegmentedControl
        options={SEGMENTS}
        value={kind}
        onChange={setKind}
        style={styles.segments}
      />
      {kind === 'video' && <VideosSection />}
      {kind === 'photo' && <PhotosSection />}
      {kind === 'audio' && <MusicSection />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  segments: {marginHorizontal: space.gutter, marginBottom: space.xs},
});
