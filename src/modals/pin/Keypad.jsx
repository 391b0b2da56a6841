import {useWindowDimensions, View} from 'react-native';
import {AppText} from '../../components/AppText.jsx';
import {Icon} from '../../components/Icon.jsx';
import {Touchable} from '../../components/Touchable.jsx';
import {createThemedStyles} from '../../context/ThemeContext.jsx';
import {MAX_BAR_FONT_SCALE, radius, space} from '../../theme/tokens.js';

const DELETE_KEY = 'delete';
const TALL_LAYOUT = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  [null, '0', DELETE_KEY],
];
// Four rows do not fit a phone in landscape.
const WIDE_LAYOUT = [
  ['1', '2', '3', '4', '5', null],
  ['6', '7', '8', '9', '0', DELETE_KEY],
];
const MIN_HEIGHT_FOR_TALL_LAYOUT = 480;

/**
 * @param {object} props
 * @param {boolean} props.isDisabled
 * @param {(digit: string) => void} props.onDigit
 * @param {() => void} props.onDelete
 */
export function Keypad({isDisabled, onDigit, onDelete}) {
  const styles = useStyles();
  const isTall = useWindowDimensions().height >= MIN_HEIGHT_FOR_TALL_LAYOUT;

  function renderKey(key) {
    if (key === null) {
      return <View key="gap" style={styles.key} />;
    }
    return key === DELETE_KEY ? (
      <Touchable
        key={key}
        aria-label="Delete digit"
        disabled={isDisabled}
        onPress={onDelete}
        style={styles.key}>
        <Icon name="backspace-outline" size={26} />
      </Touchable>
    ) : (
      <Touchable
        key={key}
        aria-label={key}
        disabled={isDisabled}
        onPress={() => onDigit(key)}
        style={[styles.key, styles.digitKey]}>
        <AppText
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          variant="bodyBold"
          style={styles.digit}>
          {key}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View style={[styles.keypad, isTall && styles.tallKeypad]}>
      {(isTall ? TALL_LAYOUT : WIDE_LAYOUT).map(keys => (
        <View key={keys.join()} style={styles.row}>
          {keys.map(renderKey)}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  keypad: {width: '100%', alignSelf: 'center', gap: 10},
  tallKeypad: {maxWidth: 320},
  row: {flexDirection: 'row', gap: space.md},
  key: {flex: 1, height: 54, alignItems: 'center', justifyContent: 'center'},
  digitKey: {borderRadius: radius.pill, backgroundColor: colors.fill},
  digit: {fontSize: 24, lineHeight: 30},
}));
