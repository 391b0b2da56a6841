import {
  EmptyState,
  FullScreenEmptyState,
} from '../../components/EmptyState.jsx';
import {useServices} from '../../context/ServicesContext.js';

/**
 * Stands in for content that needs the PIN.
 *
 * @param {{subject: 'playlist' | 'category' | 'channel', isInSheet?: boolean}} props
 */
export function LockedState({subject, isInSheet = false}) {
  const {parentalLock} = useServices().playlists;
  const State = isInSheet ? EmptyState : FullScreenEmptyState;
  return (
    <State
      icon="lock-closed-outline"
      isCompact={isInSheet}
      title={`This ${subject} is locked`}
      message="Enter the parental PIN to open it. It locks again when you leave Beamlet."
      actions={[{label: 'Unlock', onPress: parentalLock.requestUnlock}]}
    />
  );
}
