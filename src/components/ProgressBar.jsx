import {StyleSheet, View} from 'react-native';
import {useTheme} from '../context/ThemeContext.jsx';
import {clamp} from '../utils/clamp.js';

/**
 * @param {object} props
 * @param {number} props.fraction 0 to 1.
 * @param {string} [props.trackColor] A key of the theme's colours.
 */
export function ProgressBar({fraction, trackColor = 'track', style}) {
  const {colors} = useTheme();
  const width = `${clamp(fraction || 0, 0, 1) * 100}%`;
  return (
    <View style={[styles.track, {backgroundColor: colors[trackColor]}, style]}>
      <View style={[styles.bar, {width, backgroundColor: colors.accent}]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {height: 3, borderRadius: 2, overflow: 'hidden'},
  bar: {height: '100%', borderRadius: 2},
});
