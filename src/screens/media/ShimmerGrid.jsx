import {StyleSheet, View} from 'react-native';
import {Shimmer} from '../../components/Shimmer.jsx';

const ROW_COUNT = 5;

/**
 * The loading state of a grid.
 *
 * @param {{columnCount: number, gap: number, aspectRatio: number, borderRadius: number}} props
 */
export function ShimmerGrid({columnCount, gap, aspectRatio, borderRadius}) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={styles.grid}>
      {Array.from({length: ROW_COUNT * columnCount}, (_, index) => (
        <View
          key={index}
          style={{width: `${100 / columnCount}%`, padding: gap / 2}}>
          <Shimmer style={{aspectRatio, borderRadius}} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap'},
});
