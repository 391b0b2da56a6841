import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {IconButton} from '../../components/IconButton.jsx';
import {ListRow} from '../../components/ListRow.jsx';
import {ProgressBar} from '../../components/ProgressBar.jsx';
import {useSession} from '../../hooks/useSession.js';
import {isChannelPlayable} from '../../playlists/channelIndex.js';
import {getCategoryNames} from '../../playlists/groups.js';
import {getProgrammeProgress} from '../../playlists/guide/programmes.js';
import {getProgrammeTitle} from '../../playlists/playlistLabels.js';
import {joinDetails} from '../../utils/formatText.js';
import {ChannelLogo} from './ChannelLogo.jsx';
import {MoreButton} from '../../components/MoreButton.jsx';

function getSubtitle({channel, programme, isLocked}) {
  if (isLocked) {
    return 'Locked';
  }
  if (!isChannelPlayable(channel)) {
    return "Can't be played on a TV";
  }
  return programme
    ? getProgrammeTitle(programme)
    : getCategoryNames(channel.group).join(', ');
}

/**
 * @param {object} props
 * @param {string} props.playlistId
 * @param {import('../../playlists/playlistTypes.js').Channel} props.channel
 * @param {import('../../formats/xmltv.js').Programme | null} props.programme The one on now.
 * @param {number} props.nowMs
 * @param {boolean} props.isFavorite
 * @param {boolean} props.isLocked
 * @param {ReturnType<typeof import('./useChannelActions.js').useChannelActions>} props.actions
 */
export const ChannelRow = memo(function ChannelRow(props) {
  const {playlistId, channel, programme, nowMs, isFavorite, isLocked, actions} =
    props;
  const {name} = channel;
  const isOnTv = useSession(
    ({item}) =>
      item?.channel?.playlistId === playlistId &&
      item.channel.channelId === channel.id,
  );
  const isPlayable = isChannelPlayable(channel);
  const openMenu = () => actions.openMenu(channel);
  const idleColor = isPlayable ? 'text' : 'textSecondary';

  return (
    <ListRow
      title={name}
      titleColor={isOnTv ? 'accentText' : idleColor}
      subtitle={joinDetails(isOnTv && 'On TV', getSubtitle(props))}
      onPress={() => actions.castChannel(channel)}
      onLongPress={openMenu}
      style={styles.row}
      leading={<ChannelLogo channel={channel} size={52} isLocked={isLocked} />}
      trailing={
        <>
          {isLocked ? (
            <IconButton
              icon="lock-closed"
              label={`Unlock ${name}`}
              size={20}
              color="textSecondary"
              onPress={actions.requestUnlock}
            />
          ) : (
            <IconButton
              icon={isFavorite ? 'heart' : 'heart-outline'}
              label={
                isFavorite
                  ? `Remove ${name} from favourites`
                  : `Add ${name} to favourites`
              }
              color={isFavorite ? 'accentText' : 'textSecondary'}
              onPress={() => actions.toggleFavorite(channel)}
            />
          )}
          <MoreButton name={name} onPress={openMenu} />
        </>
      }>
      {programme && isPlayable && !isLocked && (
        <ProgressBar
          fraction={getProgrammeProgress(programme, nowMs)}
          style={styles.progress}
        />
      )}
    </ListRow>
  );
});

const styles = StyleSheet.create({
  row: {paddingRight: 6},
  progress: {maxWidth: 184, marginTop: 6, marginRight: 8},
});
