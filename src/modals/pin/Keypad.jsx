import {View} from 'react-native';
import {AppText} from '../../components/AppText.jsx';
import {Icon} from '../../components/Icon.jsx';
import {Touchable} from '../../components/Touchable.jsx';
import {createThemedStyles} from '../../context/ThemeContext.jsx';
import {MAX_BAR_FONT_SCALE, radius, space} from '../../theme/tokens.js';

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];

/**
 * @param {object} props
 * @param {boolean} props.isDisabled
 * @param {(digit: string) => void} props.onDigit
 * @param {() => void} props.onDelete
 */
export function Keypad({isDisabled, onDigit, onDelete}) {
  const styles = useStyles();

  const renderDigit = digit => (
    <Touchable
      key={digit}
      aria-label={digit}
      disabled={isDisabled}
      onPress={() => onDigit(digit)}
      style={[styles.key, styles.digitKey]}>
      <AppText
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        variant="bodyBold"
        style={styles.digit}>
        {digit}
      </AppText>
    </Touchable>
  );

  return (
    <View style={styles.keypad}>
      {DIGIT_ROWS.map(digits => (
        <View key={digits[0]} style={styles.row}>
          {digits.map(renderDigit)}
        </View>
      ))}
      <View style={styles.row}>
        <View style={styles.key} />
        {renderDigit('0')}
        <Touchable
          aria-label="Delete digit"
          disabled={isDisabled}
          onPress={onDelete}
          style={styles.key}>
          <Icon name="backspace-outline" size={26} />
        </Touchable>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  keypad: {width: '100%', maxWidth: 320, alignSelf: 'center', gap: 10},
  row: {flexDirection: 'row', gap: space.md},
  key: {flex: 1, height: 54, alignItems: 'center', justifyContent: 'center'},
  digitKey: {borderRadius: radius.pill, backgroundColor: colors.fill},
  digit: {fontSize: 24, lineHeight: 30},
}));
