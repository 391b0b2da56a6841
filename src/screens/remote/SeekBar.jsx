import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText.jsx';
import {Badge} from '../../components/Badge.jsx';
import {Slider} from '../../components/Slider.jsx';
import {useServices} from '../../context/ServicesContext.js';
import {
  selectCanSeek,
  usePositionSec,
  useSession,
} from '../../hooks/useSession.js';
import {space} from '../../theme/tokens.js';
import {formatClock} from '../../utils/formatText.js';

function PositionSlider() {
  const {session} = useServices().casting;
  const positionSec = usePositionSec();
  const durationSec = useSession(state => state.durationSec);
  const canSeek = useSession(selectCanSeek);
  const [dragSec, setDragSec] = useState(null);
  const shownSec = dragSec ?? positionSec;

  function finishDrag(targetSec) {
    session.seek(targetSec);
    setDragSec(null);
  }

  return (
    <View>
      <Slider
        label="Seek"
        disabled={!canSeek || !durationSec}
        maximumValue={durationSec || 1}
        value={durationSec ? shownSec : 0}
        onSlidingStart={setDragSec}
        onValueChange={targetSec =>
          setDragSec(previousSec => (previousSec === null ? null : targetSec))
        }
        onSlidingComplete={finishDrag}
      />
      <View style={styles.times}>
        <AppText variant="secondary" color="textSecondary">
          {formatClock(shownSec)}
        </AppText>
        <AppText variant="secondary" color="textSecondary">
          {durationSec ? `−${formatClock(durationSec - shownSec)}` : '–:––'}
        </AppText>
      </View>
    </View>
  );
}

/** The seek bar, or the Live tag for a live stream. */
export function SeekBar() {
  const {isLive, hasError} = useSession(state => ({
    isLive: state.isLive,
    hasError: state.error !== null,
  }));
  if (hasError) {
    return null;
  }
  return isLive ? (
    <View style={styles.live}>
      <Badge isAccent label="Live" />
    </View>
  ) : (
    <PositionSlider />
  );
}

const styles = StyleSheet.create({
  times: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: -space.sm,
  },
  live: {flexDirection: 'row', paddingVertical: space.sm},
});
