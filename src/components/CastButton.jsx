import {useEffect} from 'react';
import {View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import {useStore} from 'zustand';
import {useServices} from '../context/ServicesContext.js';
import {useSheets} from '../context/SheetContext.jsx';
import {createThemedStyles} from '../context/ThemeContext.jsx';
import {DevicePickerSheet} from '../modals/cast/DevicePickerSheet.jsx';
import {
  MAX_BAR_FONT_SCALE,
  MIN_TOUCH_SIZE,
  radius,
  space,
} from '../theme/tokens.js';
import {AppText} from './AppText.jsx';
import {Icon} from './Icon.jsx';
import {Touchable} from './Touchable.jsx';

function usePulseStyle(isPulsing) {
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(
      isPulsing ? withRepeat(withTiming(0.3, {duration: 600}), -1, true) : 1,
    );
  }, [isPulsing, opacity]);
  return useAnimatedStyle(() => ({opacity: opacity.get()}));
}

/**
 * Opens the device picker.
 *
 * @param {{showsName?: boolean}} props `showsName` draws the connected TV's name in a pill.
 */
export function CastButton({showsName = false}) {
  const styles = useStyles();
  const {store} = useServices().casting.session;
  const {openSheet} = useSheets();
  const tvName = useStore(store, state => state.receiver?.friendlyName);
  const isConnecting = useStore(store, state => !!state.connectingReceiverId);
  const pulseStyle = usePulseStyle(isConnecting);

  return (
    <Touchable
      aria-label={tvName ? `Connected to ${tvName}` : 'Choose a TV'}
      onPress={() => openSheet(DevicePickerSheet)}
      style={styles.target}>
      {tvName && showsName ? (
        <View style={styles.pill}>
          <Icon name="cast-connected" size={18} color="onAccent" />
          <AppText
            variant="secondaryBold"
            color="onAccent"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={styles.name}>
            {tvName}
          </AppText>
        </View>
      ) : (
        <Animated.View style={pulseStyle}>
          <Icon
            name={tvName ? 'cast-connected' : 'cast'}
            size={24}
            color={tvName || isConnecting ? 'accentText' : 'text'}
          />
        </Animated.View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  target: {
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '44%',
    height: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
  pill: {
    flexShrink: 1,
    height: 34,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginRight: 10,
    paddingHorizontal: space.md,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
  name: {flexShrink: 1},
}));
