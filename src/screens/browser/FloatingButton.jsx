import Animated, {ZoomIn} from 'react-native-reanimated';
import {Button} from '../../components/Button.jsx';
import {createThemedStyles} from '../../context/ThemeContext.jsx';
import {useMiniPlayerInset} from '../../hooks/useMiniPlayerInset.js';
import {space} from '../../theme/tokens.js';

/** The bottom padding that keeps a list's end clear of the button. */
export const FLOATING_BUTTON_INSET = 88;

// Reanimated skips this when the phone asks for reduced motion.
const SPRING_IN = ZoomIn.springify().duration(450).dampingRatio(0.6);

/** A `Button` that springs in at the bottom corner, above the mini-player. */
export function FloatingButton(props) {
  const styles = useStyles();
  const bottom = useMiniPlayerInset() + space.lg;
  return (
    <Animated.View entering={SPRING_IN} style={[styles.corner, {bottom}]}>
      <Button style={styles.button} {...props} />
    </Animated.View>
  );
}

const useStyles = createThemedStyles(colors => ({
  corner: {position: 'absolute', right: space.gutter},
  button: {minHeight: 52, paddingHorizontal: 20, boxShadow: colors.shadow},
}));
