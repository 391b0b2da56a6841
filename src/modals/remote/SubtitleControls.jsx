import {View} from 'react-native';
import {AppText} from '../../components/AppText.jsx';
import {Touchable} from '../../components/Touchable.jsx';
import {createThemedStyles} from '../../context/ThemeContext.jsx';
import {MIN_TOUCH_SIZE, radius, space} from '../../theme/tokens.js';

/**
 * A control under its label and current value.
 *
 * @param {{label: string, valueText?: string, children: import('react').ReactNode}} props
 */
export function LabelledControl({label, valueText, children}) {
  const styles = useStyles();
  return (
    <View>
      <View style={styles.labelRow}>
        <AppText variant="bodyBold">{label}</AppText>
        <AppText color="textSecondary">{valueText}</AppText>
      </View>
      {children}
    </View>
  );
}

/**
 * @param {object} props
 * @param {string} props.label
 * @param {Record<string, string>} props.colorsByName `#RRGGBB` values.
 * @param {string} props.value
 * @param {(color: string) => void} props.onChange
 * @param {boolean} props.disabled
 */
export function ColorChoice({label, colorsByName, value, onChange, disabled}) {
  const styles = useStyles();
  const swatches = Object.entries(colorsByName);
  const [selectedName] = swatches.find(([, color]) => color === value) ?? [];
  return (
    <LabelledControl label={label} valueText={selectedName}>
      <View style={styles.swatches}>
        {swatches.map(([name, color]) => (
          <Touchable
            key={name}
            role="radio"
            aria-label={`${label}: ${name}`}
            aria-checked={color === value}
            disabled={disabled}
            onPress={() => onChange(color)}
            style={[styles.ring, color === value && styles.selectedRing]}>
            <View style={[styles.swatch, {backgroundColor: color}]} />
          </Touchable>
        ))}
      </View>
    </LabelledControl>
  );
}

const useStyles = createThemedStyles(colors => ({
  labelRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  swatches: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.xs,
    marginVertical: 6,
  },
  ring: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    padding: space.xs,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  selectedRing: {borderColor: colors.accentText},
  swatch: {
    flex: 1,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.track,
  },
}));
