import {useServices} from '../../context/ServicesContext.js';
import {useSheets} from '../../context/SheetContext.jsx';
import {createAssetItem, getAssetTitle} from '../../media/mediaItems.js';
import {MenuSheet} from '../../modals/MenuSheet.jsx';
import {formatClock, joinDetails} from '../../utils/formatText.js';

/**
 * @param {import('../../media/mediaTypes.js').MediaAsset} asset A video or a track.
 * @param {() => void} onCast
 * @returns {() => void} Opens the asset's menu.
 */
export function useAssetMenu(asset, onCast) {
  const {queue} = useServices().casting;
  const {openSheet} = useSheets();
  return () =>
    openSheet(MenuSheet, {
      title: getAssetTitle(asset),
      subtitle: joinDetails(
        asset.artist,
        asset.album,
        asset.durationSec && formatClock(asset.durationSec),
      ),
      items: [
        {icon: 'cast', label: 'Cast', onPress: onCast},
        {
          icon: 'playlist-add',
          label: 'Add to Up Next',
          onPress: () => queue.addItems([createAssetItem(asset)]),
        },
      ],
    });
}
