import {IconButton} from './IconButton.jsx';

/** @param {{name: string, onPress: () => void}} props `name` is the row's title. */
export function MoreButton({name, onPress}) {
  return (
    <IconButton
      icon="ellipsis-vertical"
      label={`More options for ${name}`}
      size={18}
      color="textSecondary"
      onPress={onPress}
    />
  );
}
