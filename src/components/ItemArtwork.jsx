import {useVisibleItem} from '../hooks/useVisibleItem.js';
import {Artwork} from './Artwork.jsx';

const ICON_BY_KIND = {
  video: 'film-outline',
  audio: 'musical-notes',
  photo: 'image-outline',
};

/**
 * The art of a cast item, hidden while the item needs the PIN.
 *
 * @param {{item: import('../casting/castItem.js').CastItem}} props Other props go to `Artwork`.
 */
export function ItemArtwork({item, ...props}) {
  const {title, artUrl, isPrivate, isLocked} = useVisibleItem(item);
  const isChannel = item.source === 'playlist';
  const icon = isChannel ? 'tv-outline' : ICON_BY_KIND[item.kind];
  return (
    <Artwork
      uri={artUrl}
      title={title}
      icon={isLocked ? 'lock-closed' : icon}
      isPrivate={isPrivate}
      contentFit={isChannel ? 'contain' : 'cover'}
      {...props}
    />
  );
}
