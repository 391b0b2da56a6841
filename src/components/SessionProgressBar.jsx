import {usePositionSec, useSession} from '../hooks/useSession.js';
import {ProgressBar} from './ProgressBar.jsx';

/** The progress of the current item. Renders nothing without a duration. */
export function SessionProgressBar(props) {
  const positionSec = usePositionSec();
  const durationSec = useSession(state => !state.isLive && state.durationSec);
  return durationSec ? (
    <ProgressBar fraction={positionSec / durationSec} {...props} />
  ) : null;
}
