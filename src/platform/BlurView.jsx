import {BlurView as NativeBlurView} from '@react-native-community/blur';
import {Platform, View} from 'react-native';

/**
 * The library's Android view can crash or blank the screen during navigation,
 * so Android shows `fallbackColor`.
 *
 * @type {import('./platformTypes.js').PlatformComponents['BlurView']}
 */
export function BlurView({isDark, fallbackColor, style}) {
  if (Platform.OS === 'android') {
    return <View style={[style, {backgroundColor: fallbackColor}]} />;
  }
  return (
    <NativeBlurView
      blurType={isDark ? 'materialDark' : 'materialLight'}
      reducedTransparencyFallbackColor={fallbackColor}
      style={style}
    />
  );
}
