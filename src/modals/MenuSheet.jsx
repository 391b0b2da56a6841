import {ListRow} from '../components/ListRow.jsx';
import {Sheet} from '../components/Sheet.jsx';

/**
 * A list of actions. Choosing one closes the sheet.
 *
 * @param {object} props
 * @param {string} props.title
 * @param {string} [props.subtitle]
 * @param {{icon: string, label: string, detail?: string, isDestructive?: boolean, onPress: () => void}[]} props.items
 */
export function MenuSheet({title, subtitle, items, close}) {
  return (
    <Sheet title={title} subtitle={subtitle}>
      {items.map(item => (
        <ListRow
          key={item.label}
          icon={item.icon}
          title={item.label}
          subtitle={item.detail}
          titleColor={item.isDestructive ? 'errorText' : 'text'}
          lineCount={0}
          onPress={() => {
            close();
            item.onPress();
          }}
        />
      ))}
    </Sheet>
  );
}
