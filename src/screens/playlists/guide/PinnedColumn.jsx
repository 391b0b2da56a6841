import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {createThemedStyles} from '../../../context/ThemeContext.jsx';
import {CHANNEL_COLUMN_WIDTH} from './timeline.js';

/** A cell that stays at the left edge while the timeline scrolls under it. */
export function PinnedColumn({scrollOffset, children}) {
  const styles = useStyles();
  const pinnedStyle = useAnimatedStyle(() => ({
    transform: [{translateX: scrollOffset.get()}],
  }));
  return (
    <Animated.View style={[styles.column, pinnedStyle]}>
      {children}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(colors => ({
  column: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    width: CHANNEL_COLUMN_WIDTH,
    justifyContent: 'center',
    backgroundColor: colors.background,
  },
}));
