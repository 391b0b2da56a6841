import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import {useStore} from 'zustand';
import {AppText} from '../../components/AppText.jsx';
import {Icon} from '../../components/Icon.jsx';
import {ItemArtwork} from '../../components/ItemArtwork.jsx';
import {Touchable} from '../../components/Touchable.jsx';
import {useServices} from '../../context/ServicesContext.js';
import {createThemedStyles} from '../../context/ThemeContext.jsx';
import {useVisibleItem} from '../../hooks/useVisibleItem.js';
import {radius, space} from '../../theme/tokens.js';

/** Shows what plays next, and opens Up Next. */
export function NextItemCard() {
  const styles = useStyles();
  const navigation = useNavigation();
  const {queue} = useServices().casting;
  const nextItem = useStore(queue.store, state => state.nextItem);
  const {title} = useVisibleItem(nextItem);

  if (!nextItem) {
    return null;
  }
  return (
    <Touchable
      aria-label={`Up Next: ${title}`}
      onPress={() => navigation.popTo('Home', {screen: 'QueueTab'})}
      style={styles.card}>
      <ItemArtwork item={nextItem} style={styles.art} />
      <View style={styles.texts}>
        <AppText variant="secondary" color="textSecondary">
          Up Next
        </AppText>
        <AppText variant="bodyBold" numberOfLines={1}>
          {title}
        </AppText>
      </View>
      <Icon name="chevron-forward" size={18} color="textSecondary" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.sm,
    paddingRight: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  art: {width: 66, height: 42, borderRadius: radius.thumbnail},
  texts: {flex: 1},
}));
