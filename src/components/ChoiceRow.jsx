import {Icon} from './Icon.jsx';
import {ListRow} from './ListRow.jsx';

/**
 * One option of a single choice.
 *
 * @param {object} props Other props go to `ListRow`.
 * @param {boolean} props.isSelected
 */
export function ChoiceRow({isSelected, ...props}) {
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      lineCount={2}
      leading={
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={24}
          color={isSelected ? 'accentText' : 'textSecondary'}
        />
      }
      {...props}
    />
  );
}
