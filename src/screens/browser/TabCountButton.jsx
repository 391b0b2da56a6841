import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import {useStore} from 'zustand';
import {AppText} from '../../components/AppText.jsx';
import {Touchable} from '../../components/Touchable.jsx';
import {useServices} from '../../context/ServicesContext.js';
import {createThemedStyles} from '../../context/ThemeContext.jsx';
import {MIN_TOUCH_SIZE} from '../../theme/tokens.js';
import {formatCount} from '../../utils/formatText.js';

const MAX_SHOWN_COUNT = 99;

/** Opens the tab switcher, and counts the tabs of the active tab's kind. */
export function TabCountButton({isPrivate}) {
  const styles = useStyles();
  const navigation = useNavigation();
  const tabCount = useStore(
    useServices().browser.tabs.store,
    ({tabs}) => tabs.filter(tab => tab.isPrivate === isPrivate).length,
  );
  return (
    <Touchable
      aria-label={`Show ${formatCount(tabCount, 'tab')}`}
      onPress={() => navigation.navigate('Tabs')}
      style={styles.target}>
      <View style={styles.square}>
        <AppText variant="labelBold" maxFontSizeMultiplier={1}>
          {tabCount > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : tabCount}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  target: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  square: {
    minWidth: 23,
    height: 23,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 2,
    borderRadius: 7,
    borderWidth: 2,
    borderColor: colors.text,
  },
}));
