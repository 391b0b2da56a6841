import {StyleSheet, Switch} from 'react-native';
import {useTheme} from '../context/ThemeContext.jsx';
import {space} from '../theme/tokens.js';
import {ListRow} from './ListRow.jsx';

/**
 * @param {object} props Other props go to `ListRow`.
 * @param {string} props.title
 * @param {boolean} props.value
 * @param {(value: boolean) => void} props.onChange
 */
export function ToggleRow({title, value, onChange, ...props}) {
  const {colors} = useTheme();
  return (
    <ListRow
      title={title}
      lineCount={0}
      accessible={false}
      role="none"
      onPress={() => onChange(!value)}
      trailing={
        <Switch
          aria-label={title}
          value={value}
          onValueChange={onChange}
          trackColor={{false: colors.track, true: colors.accent}}
          thumbColor={colors.onAccent}
          style={styles.switch}
        />
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  switch: {marginHorizontal: space.md, alignSelf: 'center'},
});
