import {ChoiceRow} from '../components/ChoiceRow.jsx';
import {Sheet} from '../components/Sheet.jsx';

/**
 * A single choice. Choosing closes the sheet.
 *
 * @template Value
 * @param {object} props
 * @param {string} props.title
 * @param {string} [props.subtitle]
 * @param {{value: Value, label: string}[]} props.options
 * @param {Value} props.value
 * @param {(value: Value) => void} props.onChange
 */
export function ChoiceSheet({
  title,
  subtitle,
  options,
  value,
  onChange,
  close,
}) {
  return (
    <Sheet title={title} subtitle={subtitle}>
      {options.map(option => (
        <ChoiceRow
          key={option.label}
          title={option.label}
          isSelected={option.value === value}
          onPress={() => {
            close();
            onChange(option.value);
          }}
        />
      ))}
    </Sheet>
  );
}
