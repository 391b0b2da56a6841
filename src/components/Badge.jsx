import {View} from 'react-native';
import {createThemedStyles} from '../context/ThemeContext.jsx';
import {MAX_BAR_FONT_SCALE, radius} from '../theme/tokens.js';
import {AppText} from './AppText.jsx';

/**
 * A small tag: dark for a duration on a picture, or accent for LIVE.
 *
 * @param {{label: string, isAccent?: boolean, style?: object}} props
 */
export function Badge({label, isAccent = false, style}) {
  const styles = useStyles();
  return (
    <View style={[styles.badge, isAccent && styles.accent, style]}>
      <AppText
        variant="labelBold"
        color="onPicture"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  badge: {
    paddingHorizontal: 7,
    paddingVertical: 1,
    borderRadius: radius.pill,
    backgroundColor: colors.pictureScrim,
  },
  accent: {borderRadius: 5, backgroundColor: colors.accent},
}));
