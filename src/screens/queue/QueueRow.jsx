import {memo, useState} from 'react';
import {Pressable, View} from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import {useReorderableDrag} from 'react-native-reorderable-list';
import {describeItemSource} from '../../casting/describeItem.js';
import {AppText} from '../../components/AppText.jsx';
import {Badge} from '../../components/Badge.jsx';
import {Icon} from '../../components/Icon.jsx';
import {ItemArtwork} from '../../components/ItemArtwork.jsx';
import {Touchable} from '../../components/Touchable.jsx';
import {useServices} from '../../context/ServicesContext.js';
import {useSheets} from '../../context/SheetContext.jsx';
import {createThemedStyles} from '../../context/ThemeContext.jsx';
import {useVisibleItem} from '../../hooks/useVisibleItem.js';
import {MenuSheet} from '../../modals/MenuSheet.jsx';
import {MIN_TOUCH_SIZE, radius, space} from '../../theme/tokens.js';
import {formatClock} from '../../utils/formatText.js';

const REMOVE_ACTION_WIDTH = 112;

function RemoveBackground() {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.removeAction}>
      <Icon name="trash-outline" color="onAccent" />
    </View>
  );
}

/** The row's menu, which also offers what drag and swipe do. */
function createMenuItems({casting, browser}, item) {
  const {queue, session} = casting;
  const getIndex = () =>
    queue.store.getState().items.findIndex(({id}) => id === item.id);
  const menuItems = [
    {
      icon: 'play-outline',
      label: 'Play now',
      onPress: () => session.castQueueItem(item.id),
    },
    item.error?.reopenUrl && {
      icon: 'open-outline',
      label: 'Open page',
      onPress: () => browser.openPage(item.error.reopenUrl),
    },
    getIndex() > 0 && {
      icon: 'arrow-up',
      label: 'Move to top',
      onPress: () => queue.moveItem(getIndex(), 0),
    },
    {
      icon: 'trash-outline',
      label: 'Remove',
      isDestructive: true,
      onPress: () => queue.removeItem(item.id),
    },
  ];
  return menuItems.filter(Boolean);
}

export const QueueRow = memo(function QueueRow({item}) {
  const styles = useStyles();
  const services = useServices();
  const {openSheet} = useSheets();
  const startDrag = useReorderableDrag();
  const {title} = useVisibleItem(item);

  const [isSwiping, setIsSwiping] = useState(false);

  function openMenu() {
    openSheet(MenuSheet, {
      title,
      subtitle: item.error?.detail ?? describeItemSource(item),
      items: createMenuItems(services, item),
    });
  }

  return (
    <Swipeable
      rightThreshold={REMOVE_ACTION_WIDTH * 0.75}
      renderRightActions={() => <RemoveBackground />}
      onSwipeableOpenStartDrag={() => setIsSwiping(true)}
      onSwipeableClose={() => setIsSwiping(false)}
      onSwipeableOpen={() => services.casting.queue.removeItem(item.id)}
      childrenContainerStyle={styles.row}>
      <Touchable
        onPress={isSwiping ? undefined : openMenu}
        onLongPress={startDrag}
        style={styles.summary}>
        <ItemArtwork item={item} style={styles.art}>
          {item.isLive && <Badge isAccent label="LIVE" style={styles.badge} />}
          {!item.isLive && item.durationSec > 0 && (
            <Badge label={formatClock(item.durationSec)} style={styles.badge} />
          )}
        </ItemArtwork>
        <View style={styles.texts}>
          <AppText variant="bodyBold" numberOfLines={2}>
            {title}
          </AppText>
          <AppText
            variant="secondary"
            color={item.error ? 'errorText' : 'textSecondary'}
            numberOfLines={item.error ? undefined : 1}>
            {item.error?.message ?? describeItemSource(item)}
          </AppText>
        </View>
      </Touchable>
      <Pressable
        role="button"
        aria-label={`Reorder ${title}`}
        delayLongPress={80}
        onLongPress={startDrag}
        onPress={openMenu}
        style={styles.handle}>
        <Icon name="drag-handle" color="textSecondary" />
      </Pressable>
    </Swipeable>
  );
});

const useStyles = createThemedStyles(colors => ({
  row: {flexDirection: 'row', backgroundColor: colors.background},
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingLeft: space.gutter,
    paddingVertical: space.sm,
  },
  art: {width: 104, height: 60, borderRadius: radius.thumbnail},
  badge: {position: 'absolute', right: space.xs, bottom: space.xs},
  texts: {flex: 1},
  handle: {
    width: MIN_TOUCH_SIZE + space.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
  removeAction: {
    width: REMOVE_ACTION_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accent,
  },
}));
