import {StyleSheet, View, useWindowDimensions} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import ShimmerPlaceholder from 'react-native-shimmer-placeholder';
import {useServices} from '../context/ServicesContext.js';
import {useTheme} from '../context/ThemeContext.jsx';
import {radius, space} from '../theme/tokens.js';

/** A loading placeholder, sized by `style`. */
export function Shimmer({style}) {
  const {LinearGradient} = useServices().platform.components;
  const {colors} = useTheme();
  const {width} = useWindowDimensions();
  return (
    <View style={[styles.box, style]}>
      <ShimmerPlaceholder
        LinearGradient={LinearGradient}
        shimmerColors={colors.shimmer}
        stopAutoRun={useReducedMotion()}
        isInteraction={false}
        width={width}
        style={styles.fill}
      />
    </View>
  );
}

/**
 * The loading state of a list of `ListRow`s.
 *
 * @param {{rowCount?: number}} props
 */
export function ShimmerRows({rowCount = 8}) {
  return (
    <View accessible role="progressbar" aria-label="Loading">
      {Array.from({length: rowCount}, (_, index) => (
        <View key={index} style={styles.row}>
          <Shimmer style={styles.tile} />
          <View style={styles.lines}>
            <Shimmer style={styles.titleLine} />
            <Shimmer style={styles.subtitleLine} />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {overflow: 'hidden', borderRadius: radius.thumbnail},
  fill: {width: '100%', height: '100%'},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
  },
  tile: {width: 48, height: 48, borderRadius: radius.card},
  lines: {flex: 1, gap: space.sm},
  titleLine: {width: '62%', height: 13},
  subtitleLine: {width: '38%', height: 11},
});
