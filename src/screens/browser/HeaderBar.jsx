import {View} from 'react-native';
import {createThemedStyles} from '../../context/ThemeContext.jsx';
import {MIN_TOUCH_SIZE, radius, space} from '../../theme/tokens.js';

/** The row at the top of the browser. */
export function HeaderBar({children}) {
  return <View style={useStyles().bar}>{children}</View>;
}

/**
 * The pill in a `HeaderBar` that holds the address or a text input.
 *
 * @param {{isPrivate: boolean}} props
 */
export function HeaderField({isPrivate, style, children}) {
  const styles = useStyles();
  return (
    <View style={[styles.field, isPrivate && styles.privateField, style]}>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    height: 60,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 2,
  },
  field: {
    flex: 1,
    height: MIN_TOUCH_SIZE + 2,
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: space.xs,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  privateField: {
    borderColor: colors.privateSurface,
    backgroundColor: colors.privateSurface,
  },
}));
