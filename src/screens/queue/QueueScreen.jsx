import {useMemo} from 'react';
import {Gesture} from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';
import {useStore} from 'zustand';
import {
  EmptyState,
  FullScreenEmptyState,
} from '../../components/EmptyState.jsx';
import {Screen} from '../../components/Screen.jsx';
import {ScreenHeader} from '../../components/ScreenHeader.jsx';
import {useServices} from '../../context/ServicesContext.js';
import {useMiniPlayerInset} from '../../hooks/useMiniPlayerInset.js';
import {useSession} from '../../hooks/useSession.js';
import {QueueHeader} from './QueueHeader.jsx';
import {QueueRow} from './QueueRow.jsx';

const renderRow = ({item}) => <QueueRow item={item} />;

export function QueueScreen({navigation}) {
  const {queue} = useServices().casting;
  const items = useStore(queue.store, state => state.items);
  const hasCurrentItem = useSession(state => state.item !== null);
  const paddingBottom = useMiniPlayerInset();
  // A vertical pan leaves horizontal swipes to the rows.
  const panGesture = useMemo(() => Gesture.Pan().activeOffsetY([-6, 6]), []);

  const emptyState = {
    icon: 'playlist-play',
    title: 'Nothing up next',
    message: 'Add videos here and they play on the TV one after another.',
    actions: [
      {
        label: 'Find a video',
        icon: 'compass-outline',
        onPress: () => navigation.navigate('BrowserTab'),
      },
    ],
  };

  return (
    <Screen>
      <ScreenHeader title="Up Next" />
      {items.length === 0 && !hasCurrentItem ? (
        <FullScreenEmptyState {...emptyState} />
      ) : (
        <ReorderableList
          testID="upNextList"
          data={items}
          keyExtractor={item => item.id}
          renderItem={renderRow}
          panGesture={panGesture}
          onReorder={({from, to}) => queue.moveItem(from, to)}
          ListHeaderComponent={QueueHeader}
          ListEmptyComponent={<EmptyState isCompact {...emptyState} />}
          contentContainerStyle={{paddingBottom}}
        />
      )}
    </Screen>
  );
}
