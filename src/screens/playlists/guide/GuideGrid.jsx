import {FlashList} from '@shopify/flash-list';
import {useRef, useState} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import Animated, {
  useAnimatedReaction,
  useAnimatedScrollHandler,
  useSharedValue,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {Button} from '../../../components/Button.jsx';
import {useMiniPlayerInset} from '../../../hooks/useMiniPlayerInset.js';
import {formatDay} from '../../../playlists/playlistLabels.js';
import {space} from '../../../theme/tokens.js';
import {GuideRow} from './GuideRow.jsx';
import {
  CHANNEL_COLUMN_WIDTH,
  createTimeline,
  TICK_MS,
  TICK_WIDTH,
} from './timeline.js';
import {TimeRuler} from './TimeRuler.jsx';

const MIN_NOW_MARGIN_TICKS = 0.1;
const OVERSCAN_WIDTH = 3 * TICK_WIDTH;
const NOW_BUTTON_CLEARANCE = 72;

/** The UI thread gets every offset; React re-renders once per half hour. */
function useTimelineScroll(initialTickIndex) {
  const scrollOffset = useSharedValue(initialTickIndex * TICK_WIDTH);
  const [firstTickIndex, setFirstTickIndex] = useState(initialTickIndex);
  const handleScroll = useAnimatedScrollHandler(event => {
    scrollOffset.set(event.contentOffset.x);
  });
  useAnimatedReaction(
    () => Math.floor(scrollOffset.get() / TICK_WIDTH),
    (tickIndex, previousTickIndex) => {
      if (tickIndex !== previousTickIndex) {
        scheduleOnRN(setFirstTickIndex, tickIndex);
      }
    },
  );
  return {scrollOffset, firstTickIndex, handleScroll};
}

/**
 * Channels down and time across, virtualised in both directions.
 *
 * @param {object} props
 * @param {import('../../../playlists/playlistTypes.js').Channel[]} props.channels Each has programmes in `guide`.
 * @param {import('../../../playlists/guide/programmes.js').Guide} props.guide
 * @param {number} props.nowMs
 * @param {string} props.listKey A change scrolls to the first channel.
 * @param {(channel: object) => void} props.onChannelPress
 * @param {(channel: object, programme: object) => void} props.onProgrammePress
 */
export function GuideGrid({channels, guide, nowMs, listKey, ...rowHandlers}) {
  const viewportWidth = useWindowDimensions().width - CHANNEL_COLUMN_WIDTH;
  const bottomInset = useMiniPlayerInset();
  const scrollRef = useRef(null);
  const [timeline] = useState(() => createTimeline(nowMs));
  const nowOffset = timeline.getOffset(nowMs);
  const nowTickIndex = Math.floor(
    nowOffset / TICK_WIDTH - MIN_NOW_MARGIN_TICKS,
  );
  const {scrollOffset, firstTickIndex, handleScroll} =
    useTimelineScroll(nowTickIndex);
  const visibleFrom = firstTickIndex * TICK_WIDTH;
  const visibleTo = visibleFrom + viewportWidth + TICK_WIDTH;

  const scrollToNow = animated =>
    scrollRef.current?.scrollTo({x: nowTickIndex * TICK_WIDTH, animated});

  const renderRow = ({item: channel}) => (
    <GuideRow
      channel={channel}
      programmes={guide.get(channel.id)}
      timeline={timeline}
      nowMs={nowMs}
      renderFrom={visibleFrom - OVERSCAN_WIDTH}
      renderTo={visibleTo + OVERSCAN_WIDTH}
      scrollOffset={scrollOffset}
      {...rowHandlers}
    />
  );

  return (
    <View style={styles.fill}>
      <Animated.ScrollView
        ref={scrollRef}
        horizontal
        bounces={false}
        directionalLockEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onContentSizeChange={() => scrollToNow(false)}
        onScroll={handleScroll}>
        <View style={{width: CHANNEL_COLUMN_WIDTH + timeline.width}}>
          <TimeRuler
            timeline={timeline}
            nowMs={nowMs}
            dayLabel={formatDay(
              timeline.fromMs + firstTickIndex * TICK_MS,
              nowMs,
            )}
            scrollOffset={scrollOffset}
          />
          <FlashList
            key={listKey}
            data={channels}
            keyExtractor={({id}) => id}
            renderItem={renderRow}
            showsVerticalScrollIndicator={false}
            maintainVisibleContentPosition={{disabled: true}}
            contentContainerStyle={{
              paddingBottom: bottomInset + NOW_BUTTON_CLEARANCE,
            }}
          />
        </View>
      </Animated.ScrollView>
      {(nowOffset < visibleFrom || nowOffset > visibleTo) && (
        <Button
          label="Now"
          icon="time-outline"
          onPress={() => scrollToNow(true)}
          style={[styles.nowButton, {bottom: bottomInset + space.md}]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  nowButton: {position: 'absolute', right: space.gutter},
});
