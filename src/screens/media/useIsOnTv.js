import {useStore} from 'zustand';
import {useServices} from '../../context/ServicesContext.js';

/**
 * @param {import('../../media/mediaTypes.js').MediaAsset} asset
 * @returns {boolean} True while the cast session's item is `asset`.
 */
export function useIsOnTv(asset) {
  const {session} = useServices().casting;
  return useStore(session.store, ({item}) => item?.assetId === asset.id);
}
