import {Platform, StyleSheet} from 'react-native';
import {AppTextInput} from '../../components/AppTextInput.jsx';
import {IconButton} from '../../components/IconButton.jsx';
import {useTheme} from '../../context/ThemeContext.jsx';
import {MAX_BAR_FONT_SCALE, space} from '../../theme/tokens.js';
import {ADDRESS_PLACEHOLDER} from './AddressBar.jsx';
import {HeaderBar, HeaderField} from './HeaderBar.jsx';

// The 'url' keyboard of iOS has no space bar.
const KEYBOARD_TYPE = Platform.OS === 'ios' ? 'web-search' : 'url';

/**
 * @param {object} props
 * @param {string} props.text
 * @param {boolean} props.isPrivate
 * @param {(text: string) => void} props.onChangeText
 * @param {() => void} props.onSubmit
 * @param {() => void} props.onCancel
 */
export function AddressEditor({
  text,
  isPrivate,
  onChangeText,
  onSubmit,
  onCancel,
}) {
  const {colors} = useTheme();
  const hintColor = isPrivate ? 'privateTextSecondary' : 'textSecondary';
  return (
    <HeaderBar>
      <IconButton
        icon="chevron-back"
        size={26}
        label="Cancel"
        onPress={onCancel}
      />
      <HeaderField isPrivate={isPrivate} style={styles.field}>
        <AppTextInput
          autoFocus
          selectTextOnFocus
          aria-label={ADDRESS_PLACEHOLDER}
          placeholder={ADDRESS_PLACEHOLDER}
          placeholderTextColor={colors[hintColor]}
          autoComplete="off"
          keyboardType={KEYBOARD_TYPE}
          enterKeyHint="go"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          value={text}
          onChangeText={onChangeText}
          onSubmitEditing={onSubmit}
        />
        {text !== '' && (
          <IconButton
            icon="close-circle"
            label="Clear address"
            size={18}
            color={hintColor}
            onPress={() => onChangeText('')}
          />
        )}
      </HeaderField>
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  field: {marginRight: space.gutter - 2, paddingLeft: space.lg},
});
