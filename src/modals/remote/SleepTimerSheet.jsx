import {useStore} from 'zustand';
import {useServices} from '../../context/ServicesContext.js';
import {useNow} from '../../hooks/useNow.js';
import {useSession} from '../../hooks/useSession.js';
import {formatClock} from '../../utils/formatText.js';
import {MenuSheet} from '../MenuSheet.jsx';

const DURATIONS_MIN = [15, 30, 60, 90];

function describeTimer({sleepAt, sleepEndOfItem}, nowMs) {
  if (sleepAt !== null) {
    return `Stops in ${formatClock((sleepAt - nowMs) / 1000)}`;
  }
  return sleepEndOfItem ? 'Stops when this one ends' : 'Stop casting after';
}

export function SleepTimerSheet({close}) {
  const {sleepTimer} = useServices().casting;
  const timer = useStore(sleepTimer.store);
  const isLive = useSession(state => state.isLive);
  const nowMs = useNow(1000);

  const items = [
    ...DURATIONS_MIN.map(minutes => ({
      icon: 'timer-outline',
      label: `${minutes} minutes`,
      onPress: () => sleepTimer.startCountdown(minutes),
    })),
    !isLive && {
      icon: 'flag-outline',
      label: 'End of item',
      onPress: sleepTimer.startUntilItemEnd,
    },
    (timer.sleepAt !== null || timer.sleepEndOfItem) && {
      icon: 'close-circle-outline',
      label: 'Turn off timer',
      isDestructive: true,
      onPress: sleepTimer.cancel,
    },
  ];
  return (
    <MenuSheet
      title="Sleep timer"
      subtitle={describeTimer(timer, nowMs)}
      items={items.filter(Boolean)}
      close={close}
    />
  );
}
