import {IconButton} from '../../components/IconButton.jsx';
import {usePlayOrderControls} from '../../hooks/usePlayOrderControls.js';

/**
 * The shuffle and repeat buttons.
 *
 * @param {{background?: string}} props The colour key of an inactive button's circle.
 */
export function PlayOrderButtons({background}) {
  return usePlayOrderControls().map(
    ({name, icon, label, isActive, onPress}) => (
      <IconButton
        key={name}
        icon={icon}
        label={label}
        size={24}
        color={isActive ? 'accentText' : 'text'}
        background={isActive ? 'accentSoft' : background}
        aria-selected={isActive}
        onPress={onPress}
      />
    ),
  );
}
