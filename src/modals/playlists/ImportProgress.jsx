import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText.jsx';
import {Button} from '../../components/Button.jsx';
import {ProgressBar} from '../../components/ProgressBar.jsx';
import {useTheme} from '../../context/ThemeContext.jsx';
import {space} from '../../theme/tokens.js';
import {joinDetails} from '../../utils/formatText.js';

const formatMegabytes = byteCount => (byteCount / 1024 / 1024).toFixed(1);

function describeProgress({loadedBytes, totalBytes}) {
  const total = totalBytes ? ` of ${formatMegabytes(totalBytes)}` : '';
  return loadedBytes >= 100_000 && `${formatMegabytes(loadedBytes)}${total} MB`;
}

/**
 * @param {object} props
 * @param {{loadedBytes: number, totalBytes: number | null}} props.progress
 * @param {() => void} props.onCancel
 */
export function ImportProgress({progress, onCancel, style}) {
  const {colors} = useTheme();
  const {loadedBytes, totalBytes} = progress;
  return (
    <View style={[styles.row, style]}>
      <ActivityIndicator color={colors.accentText} />
      <View style={styles.status}>
        <AppText variant="secondary" color="textSecondary">
          {joinDetails('Loading channels', describeProgress(progress))}
        </AppText>
        {totalBytes > 0 && <ProgressBar fraction={loadedBytes / totalBytes} />}
      </View>
      <Button variant="text" label="Cancel" onPress={onCancel} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: space.md},
  status: {flex: 1, gap: 6},
});
