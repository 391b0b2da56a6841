import {StyleSheet} from 'react-native';
import {useStore} from 'zustand';
import {AppText} from '../../components/AppText.jsx';
import {AppTextInput} from '../../components/AppTextInput.jsx';
import {IconButton} from '../../components/IconButton.jsx';
import {useServices} from '../../context/ServicesContext.js';
import {useTheme} from '../../context/ThemeContext.jsx';
import {MAX_BAR_FONT_SCALE, space} from '../../theme/tokens.js';
import {HeaderBar, HeaderField} from './HeaderBar.jsx';

/** @param {{isPrivate: boolean}} props */
export function FindBar({isPrivate}) {
  const {colors} = useTheme();
  const {findInPage} = useServices().browser;
  const {query, matchCount, activeIndex} = useStore(findInPage.store);
  const hintColor = isPrivate ? 'privateTextSecondary' : 'textSecondary';
  return (
    <HeaderBar>
      <IconButton icon="close" label="Close find" onPress={findInPage.close} />
      <HeaderField isPrivate={isPrivate} style={styles.field}>
        <AppTextInput
          autoFocus
          aria-label="Find in page"
          placeholder="Find in page"
          placeholderTextColor={colors[hintColor]}
          enterKeyHint="search"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          value={query}
          onChangeText={findInPage.setQuery}
        />
        {matchCount !== null && (
          <AppText
            aria-live="polite"
            variant="secondary"
            color={matchCount > 0 ? hintColor : 'errorText'}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {`${activeIndex + 1} of ${matchCount}`}
          </AppText>
        )}
      </HeaderField>
      <IconButton
        icon="chevron-up"
        label="Previous match"
        disabled={!matchCount}
        onPress={findInPage.selectPreviousMatch}
      />
      <IconButton
        icon="chevron-down"
        label="Next match"
        disabled={!matchCount}
        onPress={findInPage.selectNextMatch}
      />
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  field: {gap: space.sm, paddingHorizontal: space.lg},
});
