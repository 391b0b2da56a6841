import {StyleSheet} from 'react-native';
import {IconButton} from './IconButton.jsx';

/**
 * A button in the top right corner of a picture card. Render it as the card's
 * sibling, because a screen reader cannot reach a button inside a button.
 *
 * @param {{icon?: string, label: string, onPress: () => void}} props
 */
export function PictureButton({icon = 'ellipsis-horizontal', label, onPress}) {
  return (
    <IconButton
      icon={icon}
      label={label}
      size={16}
      color="onPicture"
      background="pictureScrim"
      diameter={26}
      onPress={onPress}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: {position: 'absolute', top: 0, right: 0},
});
