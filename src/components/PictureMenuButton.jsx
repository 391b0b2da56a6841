import {StyleSheet} from 'react-native';
import {IconButton} from './IconButton.jsx';

/**
 * The menu button in the top right corner of a `PictureCard`. Render it as the
 * card's sibling, because a screen reader cannot reach a button inside a button.
 *
 * @param {{title: string, onPress: () => void}} props `title` is the card's.
 */
export function PictureMenuButton({title, onPress}) {
  return (
    <IconButton
      icon="ellipsis-horizontal"
      label={`More options for ${title}`}
      size={15}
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
