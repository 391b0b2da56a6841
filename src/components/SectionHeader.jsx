import {StyleSheet, View} from 'react-native';
import {MIN_TOUCH_SIZE, space} from '../theme/tokens.js';
import {AppText} from './AppText.jsx';
import {Button} from './Button.jsx';

/**
 * @param {object} props
 * @param {string} props.title
 * @param {{label: string, onPress: () => void}} [props.action]
 */
export function SectionHeader({title, action, style}) {
  return (
    <View style={[styles.header, style]}>
      <AppText variant="section" role="heading" style={styles.title}>
        {title}
      </AppText>
      {action && <Button variant="text" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    marginTop: space.sm,
    paddingHorizontal: space.gutter,
  },
  title: {flex: 1},
});
