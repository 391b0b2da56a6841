import {useNavigation, useRoute} from '@react-navigation/native';
import {ALL_CHANNELS} from './CategoryChips.jsx';

/**
 * The chosen chip. It lives in the route, so that the Categories screen can set it.
 *
 * @param {import('../../playlists/playlistTypes.js').ChannelIndex} index
 * @returns {Parameters<typeof import('./CategoryChips.jsx').CategoryChips>[0]}
 */
export function useChannelFilter(index) {
  const navigation = useNavigation();
  const {name: routeName, params} = useRoute();
  const {playlistId, filter = ALL_CHANNELS} = params;
  // A refresh may have removed the category.
  const isValid =
    filter.category === null || index.channelsByCategory.has(filter.category);
  return {
    playlistId,
    index,
    filter: isValid ? filter : ALL_CHANNELS,
    onChange: nextFilter => navigation.setParams({filter: nextFilter}),
    onShowAll: () =>
      navigation.navigate('Categories', {playlistId, returnTo: routeName}),
  };
}
