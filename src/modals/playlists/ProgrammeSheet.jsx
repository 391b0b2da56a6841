import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText.jsx';
import {Badge} from '../../components/Badge.jsx';
import {Button} from '../../components/Button.jsx';
import {ProgressBar} from '../../components/ProgressBar.jsx';
import {Sheet} from '../../components/Sheet.jsx';
import {useNow} from '../../hooks/useNow.js';
import {usePlaylistLocks} from '../../hooks/usePlaylist.js';
import {getProgrammeProgress} from '../../playlists/guide/programmes.js';
import {isChannelLocked} from '../../playlists/parentalLock/lockRules.js';
import {
  formatAirTime,
  formatDay,
  getProgrammeTitle,
} from '../../playlists/playlistLabels.js';
import {space} from '../../theme/tokens.js';
import {formatDuration, joinDetails} from '../../utils/formatText.js';
import {LockedState} from '../pin/LockedState.jsx';

/**
 * @param {object} props
 * @param {string} props.playlistId
 * @param {import('../../playlists/playlistTypes.js').Channel} props.channel
 * @param {import('../../formats/xmltv.js').Programme} props.programme
 * @param {() => void} props.onCast
 */
export function ProgrammeSheet({
  playlistId,
  channel,
  programme,
  onCast,
  close,
}) {
  const nowMs = useNow(30_000);
  const {enforcedLocks} = usePlaylistLocks(playlistId);
  const {start, stop, desc} = programme;
  const isOnNow = start <= nowMs && nowMs < stop;

  if (isChannelLocked(enforcedLocks, channel)) {
    return (
      <Sheet title="Programme">
        <LockedState subject="channel" isInSheet />
      </Sheet>
    );
  }
  return (
    <Sheet title={getProgrammeTitle(programme)} subtitle={channel.name}>
      <View style={styles.content}>
        <View style={styles.times}>
          {isOnNow && <Badge isAccent label="ON NOW" />}
          <AppText variant="secondaryBold" style={styles.timeText}>
            {joinDetails(
              !isOnNow && formatDay(start, nowMs),
              formatAirTime(programme),
              isOnNow
                ? `${formatDuration((stop - nowMs) / 1000)} left`
                : formatDuration((stop - start) / 1000),
            )}
          </AppText>
        </View>
        {isOnNow && (
          <ProgressBar fraction={getProgrammeProgress(programme, nowMs)} />
        )}
        <AppText color="textSecondary">
          {desc ?? 'The guide has no description for this programme.'}
        </AppText>
        <Button
          label={isOnNow ? 'Cast' : "Cast what's on now"}
          icon="cast"
          variant={isOnNow ? 'primary' : 'secondary'}
          onPress={() => {
            close();
            onCast();
          }}
          style={styles.button}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: {gap: space.md, paddingHorizontal: space.gutter},
  times: {flexDirection: 'row', alignItems: 'center', gap: space.sm},
  timeText: {flex: 1},
  button: {marginTop: space.sm},
});
