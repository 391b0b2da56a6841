import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {MAX_OFFSET_SEC} from '../../casting/tracks/createTracks.js';
import {Banner} from '../../components/Banner.jsx';
import {Button} from '../../components/Button.jsx';
import {IconButton} from '../../components/IconButton.jsx';
import {ListRow} from '../../components/ListRow.jsx';
import {Sheet} from '../../components/Sheet.jsx';
import {Slider} from '../../components/Slider.jsx';
import {useServices} from '../../context/ServicesContext.js';
import {useSheets} from '../../context/SheetContext.jsx';
import {SUBTITLE_ENCODINGS} from '../../formats/subtitles.js';
import {useSession} from '../../hooks/useSession.js';
import {space} from '../../theme/tokens.js';
import {ChoiceSheet} from '../ChoiceSheet.jsx';
import {ColorChoice, LabelledControl} from './SubtitleControls.jsx';
import {SubtitlePreview} from './SubtitlePreview.jsx';

const OFFSET_STEP_SEC = 0.1;
const TEXT_COLORS = {
  White: '#FFFFFF',
  Yellow: '#FFE14D',
  Green: '#7CF29A',
  Cyan: '#6FE3FF',
  Pink: '#FF9DB6',
  Black: '#000000',
};
const BACKGROUND_COLORS = {
  Black: '#000000',
  Grey: '#555555',
  Navy: '#14264F',
  Plum: '#4A1838',
  White: '#FFFFFF',
};
const ENCODING_OPTIONS = [
  {value: null, label: 'Automatic'},
  ...SUBTITLE_ENCODINGS.map(({id, label}) => ({value: id, label})),
];

function formatOffset(offsetSec) {
  const sign = offsetSec < 0 ? '−' : '+';
  return offsetSec === 0
    ? '0.0 s'
    : `${sign}${Math.abs(offsetSec).toFixed(1)} s`;
}

function OffsetControl({offsetSec, disabled, onChange}) {
  const stepProps = {size: 18, diameter: 34, background: 'fill'};
  return (
    <LabelledControl
      label="Timing"
      valueText={
        disabled
          ? 'Needs a subtitle file or page track'
          : formatOffset(offsetSec)
      }>
      <View style={styles.offsetRow}>
        <IconButton
          icon="remove"
          label="Show subtitles earlier"
          disabled={disabled || offsetSec <= -MAX_OFFSET_SEC}
          onPress={() => onChange(offsetSec - OFFSET_STEP_SEC)}
          {...stepProps}
        />
        <Slider
          label="Subtitle timing"
          disabled={disabled}
          minimumValue={-MAX_OFFSET_SEC}
          maximumValue={MAX_OFFSET_SEC}
          step={OFFSET_STEP_SEC}
          value={offsetSec}
          onValueChange={onChange}
          style={styles.fill}
        />
        <IconButton
          icon="add"
          label="Show subtitles later"
          disabled={disabled || offsetSec >= MAX_OFFSET_SEC}
          onPress={() => onChange(offsetSec + OFFSET_STEP_SEC)}
          {...stepProps}
        />
      </View>
    </LabelledControl>
  );
}

function AppearanceControls({subtitleStyle, disabled, onChange}) {
  const {sizePct, color, bgColor, bgOpacity} = subtitleStyle;
  return (
    <>
      <LabelledControl label="Size" valueText={`${sizePct}%`}>
        <Slider
          label="Subtitle size"
          disabled={disabled}
          minimumValue={50}
          maximumValue={200}
          step={10}
          value={sizePct}
          onValueChange={value => onChange({sizePct: Math.round(value)})}
        />
      </LabelledControl>
      <ColorChoice
        label="Text colour"
        colorsByName={TEXT_COLORS}
        value={color}
        disabled={disabled}
        onChange={value => onChange({color: value})}
      />
      <ColorChoice
        label="Background"
        colorsByName={BACKGROUND_COLORS}
        value={bgColor}
        disabled={disabled}
        onChange={value => onChange({bgColor: value})}
      />
      <LabelledControl
        label="Background opacity"
        valueText={`${Math.round(bgOpacity * 100)}%`}>
        <Slider
          label="Background opacity"
          disabled={disabled}
          step={0.05}
          value={bgOpacity}
          onValueChange={value => onChange({bgOpacity: value})}
        />
      </LabelledControl>
    </>
  );
}

function EncodingRow({encoding, onChange}) {
  const {openSheet} = useSheets();
  return (
    <ListRow
      title="Text encoding"
      subtitle={ENCODING_OPTIONS.find(({value}) => value === encoding)?.label}
      trailingIcon="chevron-forward"
      onPress={() =>
        openSheet(ChoiceSheet, {
          title: 'Text encoding',
          subtitle: "If letters look wrong, choose the file's language",
          options: ENCODING_OPTIONS,
          value: encoding,
          onChange,
        })
      }
    />
  );
}

export function SubtitleStyleSheet() {
  const {tracks} = useServices().casting;
  const state = useStore(tracks.store);
  const {subtitleStyle, subtitleOptions, activeSubtitleId} = state;
  const canStyle = useSession(
    ({capabilities}) => capabilities?.subtitleStyle ?? true,
  );
  const origin = subtitleOptions.find(
    ({id}) => id === activeSubtitleId,
  )?.origin;
  const hasSubtitleText = origin === 'file' || origin === 'page';

  return (
    <Sheet title="Subtitle style" hasSliders>
      <View style={styles.content}>
        <SubtitlePreview
          text={state.subtitlePreviewText}
          subtitleStyle={subtitleStyle}
        />
        <OffsetControl
          offsetSec={subtitleStyle.offsetSec}
          disabled={!hasSubtitleText}
          onChange={offsetSec => tracks.updateSubtitleStyle({offsetSec})}
        />
        {!canStyle && (
          <Banner
            icon="tv-outline"
            title="This TV styles subtitles itself"
            message="Change their size and colour in the TV's own menu."
          />
        )}
        <AppearanceControls
          subtitleStyle={subtitleStyle}
          disabled={!canStyle}
          onChange={tracks.updateSubtitleStyle}
        />
      </View>
      {hasSubtitleText && (
        <EncodingRow
          encoding={state.subtitleEncoding}
          onChange={tracks.setSubtitleEncoding}
        />
      )}
      <Button
        variant="text"
        label="Reset style"
        onPress={() => tracks.resetSubtitleStyle()}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: {gap: space.sm, paddingHorizontal: space.gutter},
  offsetRow: {flexDirection: 'row', gap: space.xs, marginHorizontal: -5},
  fill: {flex: 1},
});
