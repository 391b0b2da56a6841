import {StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText.jsx';
import {ListRow} from '../../components/ListRow.jsx';
import {Sheet} from '../../components/Sheet.jsx';
import {usePlaylistLocks} from '../../hooks/usePlaylist.js';
import {hasAnyLock} from '../../playlists/parentalLock/lockRules.js';
import {describeSkippedCount} from '../../playlists/playlistLabels.js';
import {space} from '../../theme/tokens.js';
import {joinDetails} from '../../utils/formatText.js';
import {LockedState} from '../pin/LockedState.jsx';

const LABEL_BY_REASON = {
  missingUrl: 'Has no address',
  invalidUrl: "Isn't a full address",
};

/** @param {{playlist: import('../../playlists/playlistTypes.js').Playlist}} props */
export function SkippedEntriesSheet({playlist}) {
  const {id, name, skippedCount, skippedEntries} = playlist;
  const isLocked = hasAnyLock(usePlaylistLocks(id).enforcedLocks);
  const unlistedCount = skippedCount - skippedEntries.length;
  return (
    <Sheet title={describeSkippedCount(skippedCount)} subtitle={name}>
      {isLocked && <LockedState subject="playlist" isInSheet />}
      {!isLocked &&
        skippedEntries.map(entry => (
          <ListRow
            key={entry.lineNumber}
            icon="remove-circle-outline"
            title={entry.name || 'Unnamed entry'}
            subtitle={joinDetails(
              `Line ${entry.lineNumber}`,
              LABEL_BY_REASON[entry.reason],
            )}
            lineCount={2}
          />
        ))}
      {!isLocked && unlistedCount > 0 && (
        <AppText color="textSecondary" style={styles.footer}>
          And {unlistedCount.toLocaleString('en-US')} more.
        </AppText>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({footer: {padding: space.gutter}});
