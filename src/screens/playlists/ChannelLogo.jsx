import {Artwork} from '../../components/Artwork.jsx';

/**
 * @param {object} props
 * @param {import('../../playlists/playlistTypes.js').Channel} props.channel
 * @param {number} props.size
 * @param {boolean} [props.isLocked] Shows the initials only.
 */
export function ChannelLogo({channel, size, isLocked = false}) {
  return (
    <Artwork
      uri={isLocked ? null : channel.logoUrl}
      title={channel.name}
      letterCount={2}
      contentFit="contain"
      style={{width: size, height: size}}
    />
  );
}
