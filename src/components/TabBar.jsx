import {View} from 'react-native';
import {createThemedStyles} from '../context/ThemeContext.jsx';
import {AppText} from './AppText.jsx';
import {Icon} from './Icon.jsx';
import {Touchable} from './Touchable.jsx';

export const TAB_BAR_HEIGHT = 56;

/** @param {import('@react-navigation/bottom-tabs').BottomTabBarProps} props */
export function TabBar({state, descriptors, navigation, insets}) {
  const styles = useStyles();

  function selectTab(route, isSelected) {
    const event = navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    if (!isSelected && !event.defaultPrevented) {
      navigation.navigate(route.name);
    }
  }

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          height: TAB_BAR_HEIGHT + insets.bottom,
          paddingBottom: insets.bottom,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}>
      {state.routes.map((route, index) => {
        const {title, icon} = descriptors[route.key].options;
        const isSelected = index === state.index;
        const color = isSelected ? 'accentText' : 'textSecondary';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={title}
            aria-selected={isSelected}
            onPress={() => selectTab(route, isSelected)}
            style={styles.tab}>
            <Icon
              name={isSelected ? icon : `${icon}-outline`}
              size={23}
              color={color}
            />
            <AppText
              variant={isSelected ? 'labelBold' : 'label'}
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}>
              {title}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
  tab: {flex: 1, alignItems: 'center', justifyContent: 'center', gap: 1},
}));
