import {useStore} from 'zustand';
import {useServices} from '../context/ServicesContext.js';

const REPEAT_MODES = {
  off: {label: 'Repeat', icon: 'repeat', nextMode: 'all'},
  all: {label: 'Repeat all', icon: 'repeat', nextMode: 'one'},
  one: {label: 'Repeat one', icon: 'repeat-one', nextMode: 'off'},
};

/**
 * Describes the shuffle and repeat controls of the queue.
 *
 * @returns {{name: string, icon: string, label: string, isActive: boolean, onPress: () => void}[]}
 */
export function usePlayOrderControls() {
  const {queue} = useServices().casting;
  const isShuffled = useStore(queue.store, state => state.isShuffled);
  const repeatMode = useStore(queue.store, state => state.repeatMode);
  const {label, icon, nextMode} = REPEAT_MODES[repeatMode];
  return [
    {
      name: 'Shuffle',
      icon: 'shuffle',
      label: isShuffled ? 'Shuffle on' : 'Shuffle',
      isActive: isShuffled,
      onPress: () => queue.setShuffle(!isShuffled),
    },
    {
      name: 'Repeat',
      icon,
      label,
      isActive: repeatMode !== 'off',
      onPress: () => queue.setRepeatMode(nextMode),
    },
  ];
}
