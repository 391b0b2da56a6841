import {View} from 'react-native';
import {createThemedStyles} from '../context/ThemeContext.jsx';
import {
  MAX_BAR_FONT_SCALE,
  MIN_TOUCH_SIZE,
  radius,
  space,
} from '../theme/tokens.js';
import {AppText} from './AppText.jsx';
import {Touchable} from './Touchable.jsx';

/**
 * @template Value
 * @param {object} props
 * @param {{value: Value, label: string}[]} props.options
 * @param {Value} props.value
 * @param {(value: Value) => void} props.onChange
 */
export function SegmentedControl({options, value, onChange, style}) {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.track, style]}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-label={option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}>
            <View style={[styles.segment, isSelected && styles.selected]}>
              <AppText
                variant={isSelected ? 'bodyBold' : 'body'}
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                numberOfLines={1}>
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    flexDirection: 'row',
    borderRadius: radius.pill,
    backgroundColor: colors.fill,
  },
  target: {flex: 1, height: MIN_TOUCH_SIZE, padding: 3},
  segment: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.pill,
  },
  selected: {
    backgroundColor: colors.raisedFill,
    boxShadow: '0 1px 3px rgba(0, 0, 0, 0.12)',
  },
}));
