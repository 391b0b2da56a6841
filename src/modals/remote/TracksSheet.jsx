import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {AppText} from '../../components/AppText.jsx';
import {Button} from '../../components/Button.jsx';
import {Chip} from '../../components/Chip.jsx';
import {ChoiceRow} from '../../components/ChoiceRow.jsx';
import {SectionHeader} from '../../components/SectionHeader.jsx';
import {Sheet} from '../../components/Sheet.jsx';
import {useServices} from '../../context/ServicesContext.js';
import {space} from '../../theme/tokens.js';

const TEXT_BY_ORIGIN = {
  file: 'Your file',
  page: 'From the page',
  stream: 'In the video',
};

/** Subtitle track, audio track and quality of the current item. */
export function TracksSheet() {
  const {tracks} = useServices().casting;
  const state = useStore(tracks.store);

  return (
    <Sheet title="Subtitles and audio">
      <ChoiceRow
        title="Subtitles off"
        isSelected={state.activeSubtitleId === null}
        onPress={() => tracks.selectSubtitle(null)}
      />
      {state.subtitleOptions.map(({id, label, origin}) => (
        <ChoiceRow
          key={id}
          title={label}
          subtitle={TEXT_BY_ORIGIN[origin]}
          isSelected={id === state.activeSubtitleId}
          onPress={() => tracks.selectSubtitle(id)}
        />
      ))}
      <Button
        variant="secondary"
        icon="document-text-outline"
        label="Load subtitle file"
        onPress={() => tracks.pickSubtitleFile()}
        style={styles.loadButton}
      />

      <SectionHeader title="Audio" />
      {state.audioOptions.length > 1 ? (
        state.audioOptions.map(({id, label}) => (
          <ChoiceRow
            key={id}
            title={label}
            isSelected={id === state.activeAudioId}
            onPress={() => tracks.selectAudio(id)}
          />
        ))
      ) : (
        <AppText color="textSecondary" style={styles.note}>
          The TV has no other audio track to switch to in this video.
        </AppText>
      )}

      {state.qualityOptions.length > 1 && (
        <>
          <SectionHeader title="Quality" />
          <View style={styles.chips}>
            {[{id: null, label: 'Auto'}, ...state.qualityOptions].map(
              ({id, label}) => (
                <Chip
                  key={id ?? label}
                  label={label}
                  isSelected={id === state.activeQualityId}
                  onPress={() => tracks.selectQuality(id)}
                />
              ),
            )}
          </View>
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  loadButton: {marginHorizontal: space.gutter, marginVertical: space.sm},
  note: {paddingHorizontal: space.gutter},
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.sm,
    paddingHorizontal: space.gutter,
  },
});
