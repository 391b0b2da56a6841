import {Badge} from '../../components/Badge.jsx';
import {formatClock} from '../../utils/formatText.js';

/** LIVE, or the duration where it is known. */
export function VideoBadge({video, style}) {
  if (video.isLive) {
    return <Badge label="LIVE" isAccent style={style} />;
  }
  return video.durationSec ? (
    <Badge label={formatClock(video.durationSec)} style={style} />
  ) : null;
}
