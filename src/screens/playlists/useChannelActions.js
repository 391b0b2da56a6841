import {useMemo} from 'react';
import {useServices} from '../../context/ServicesContext.js';
import {useSheets} from '../../context/SheetContext.jsx';
import {MenuSheet} from '../../modals/MenuSheet.jsx';
import {isChannelPlayable} from '../../playlists/channelIndex.js';
import {createChannelItem} from '../../playlists/createChannels.js';
import {getCategoryNames} from '../../playlists/groups.js';

function createChannelActions({services, openSheet, playlistId, filter}) {
  const {playlists, casting, notices} = services;
  const {parentalLock} = playlists;
  const createItem = channel => createChannelItem(playlistId, channel, filter);

  /** The session asks for the PIN when the channel is locked. */
  function castChannel(channel) {
    if (isChannelPlayable(channel)) {
      casting.session.castItem(createItem(channel));
    } else {
      notices.show({
        message: "This channel can't be played on a TV",
        detail: "It uses a kind of stream that TVs can't open.",
        isError: true,
      });
    }
  }

  function openMenu(channel) {
    const target = {playlistId, channelId: channel.id};
    const {channelIds} = parentalLock.getLocks(playlistId);
    const hasLock = channelIds.includes(channel.id);
    const castItems = [
      {icon: 'cast', label: 'Cast', onPress: () => castChannel(channel)},
      {
        icon: 'playlist-add',
        label: 'Add to Up Next',
        onPress: () => casting.queue.addItems([createItem(channel)]),
      },
    ];
    openSheet(MenuSheet, {
      title: channel.name,
      subtitle: getCategoryNames(channel.group).join(', '),
      items: [
        ...(isChannelPlayable(channel) ? castItems : []),
        {
          icon: hasLock ? 'lock-open-outline' : 'lock-closed-outline',
          label: hasLock ? 'Remove lock' : 'Lock channel',
          onPress: () => parentalLock.setLock(target, !hasLock),
        },
      ],
    });
  }

  return {
    castChannel,
    openMenu,
    requestUnlock: parentalLock.requestUnlock,
    toggleFavorite: channel =>
      playlists.channels.toggleFavorite(playlistId, channel.id),
  };
}

/**
 * @param {string} playlistId
 * @param {import('../../playlists/playlistTypes.js').ChannelFilter} filter The list that Remote will step through.
 */
export function useChannelActions(playlistId, filter) {
  const services = useServices();
  const {openSheet} = useSheets();
  return useMemo(
    () => createChannelActions({services, openSheet, playlistId, filter}),
    [services, openSheet, playlistId, filter],
  );
}
