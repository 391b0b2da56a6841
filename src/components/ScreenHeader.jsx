import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {MAX_BAR_FONT_SCALE, space} from '../theme/tokens.js';
import {AppText} from './AppText.jsx';
import {CastButton} from './CastButton.jsx';
import {IconButton} from './IconButton.jsx';

/**
 * A screen's title with the cast button.
 *
 * @param {object} props
 * @param {string} props.title
 * @param {boolean} [props.hasBackButton]
 * @param {import('react').ReactNode} [props.children] Buttons before the cast button.
 */
export function ScreenHeader({title, hasBackButton = false, children}) {
  const navigation = useNavigation();
  return (
    <View style={[styles.header, hasBackButton && styles.headerWithBack]}>
      {hasBackButton && (
        <IconButton
          icon="chevron-back"
          label="Back"
          size={26}
          onPress={() => navigation.goBack()}
        />
      )}
      <AppText
        role="heading"
        variant={hasBackButton ? 'sheetTitle' : 'tabTitle'}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        numberOfLines={1}
        style={styles.title}>
        {title}
      </AppText>
      {children}
      <CastButton showsName={!hasBackButton} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    height: 60,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.gutter,
    paddingRight: 6,
  },
  headerWithBack: {paddingLeft: 2},
  title: {flexGrow: 1, flexShrink: 1, marginRight: space.sm},
});
