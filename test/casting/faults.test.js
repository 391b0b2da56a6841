import {FakePlayer} from '../../dev/fakes/fakePlayer.js';
import {getPositionSec} from '../../src/receivers/position.js';
import {createFaultyReceiver} from '../support/casting/createFaultyReceiver.js';
import {
  advanceSec,
  createVideo,
  startFakeCasting,
  useFakeTimers,
} from '../support/casting/fakeCasting.js';

const SEQUENCE_COUNT = 1000;
const SEQUENCES_PER_TEST = 100;
const STEP_COUNT = 16;
const TITLES = ['a', 'b', 'c', 'd', 'e'];
const DURATION_SEC = 600;
const RECOVERY_SEC = 16;

useFakeTimers();

/** A linear congruential generator of numbers from 0 to 1. */
function createRandom(seed) {
  let state = Math.imul(seed + 1, 0x9e3779b1);
  return () => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return state / 2 ** 32;
  };
}

/** Records on the TV's side, connected or not, which items it finished and which it sought in. */
function recordPlayer() {
  const finishedTitles = [];
  const soughtTitles = new Set();
  const {update, seek} = FakePlayer.prototype;
  Object.assign(FakePlayer.prototype, {
    update(changes) {
      const {state, media} = this.status;
      const isAtEnd = getPositionSec(this.status) > DURATION_SEC - 1;
      const isLeavingItem = ['ended', 'loading'].includes(changes.state);
      if (isLeavingItem && state === 'playing' && isAtEnd) {
        finishedTitles.push(media.title);
      }
      update.call(this, changes);
    },
    seek(positionSec) {
      soughtTitles.add(this.status.media.title);
      seek.call(this, positionSec);
    },
  });
  const stopRecording = () =>
    Object.assign(FakePlayer.prototype, {update, seek});
  return {finishedTitles, soughtTitles, stopRecording};
}

function expectResumePointToBeRecent(app) {
  const {state, item} = app.getSession();
  const positionSec = app.getPositionSec();
  if (
    ['playing', 'paused'].includes(state) &&
    positionSec < DURATION_SEC - 45
  ) {
    const point = app.getPoints().find(each => each.item.title === item.title);
    expect(positionSec - (point?.positionSec ?? 0)).toBeLessThanOrEqual(10);
  }
}

function createActions({app, getRandom, leftTitles, aimedTitles}) {
  const pick = values => values[Math.floor(getRandom() * values.length)];
  const tapRepeatedly = tap => async () => {
    for (let tapCount = pick([1, 1, 3, 5]); tapCount > 0; tapCount -= 1) {
      tap();
      await advanceSec(getRandom() * 0.1);
    }
  };
  function tapSeek(seek, valueSec) {
    aimedTitles.add(app.getSession().item?.title);
    seek(valueSec);
  }
  const seekNearEnd = () =>
    tapSeek(app.session.seek, DURATION_SEC - getRandom() * 15);
  const seekToLastSeconds = () =>
    tapSeek(app.session.seek, DURATION_SEC - getRandom() * 3);
  function tapNext() {
    const {item, hasNext} = app.getSession();
    if (item && hasNext) {
      leftTitles.add(item.title);
      app.session.playNext();
    }
  }
  async function restartApp() {
    await app.restartApp({afterSec: getRandom() * 5});
    await advanceSec(3);
  }

  return {
    seekNearEnd,
    seekToLastSeconds,
    tapNext,
    restartApp,
    skip: tapRepeatedly(() => tapSeek(app.session.skip, pick([10, 10, -10]))),
    togglePause: tapRepeatedly(() =>
      pick([app.session.play, app.session.play, app.session.pause])(),
    ),
    setVolume: tapRepeatedly(() => app.session.setVolume(getRandom())),
    setSpeed: () => app.session.setSpeed(pick([0.5, 1, 2])),
    reorder: () => app.queue.moveItem(pick([0, 1, 2, 3]), pick([0, 1])),
    dropBriefly: () => app.tv.startOutage(0),
    dropForSeconds: () => app.tv.startOutage(getRandom() * 8000),
    watch: () => advanceSec(getRandom() * 12),
  };
}

function expectPhoneToMatchTv(app) {
  const session = app.getSession();
  const status = app.tv.getStatus();
  if (['playing', 'paused'].includes(status.state)) {
    expect(session).toMatchObject({
      state: status.state,
      item: {title: status.media.title},
      volume: status.volume,
      speed: status.rate,
    });
    expect(Math.abs(app.getPositionSec() - status.positionSec)).toBeLessThan(
      1.5,
    );
  } else {
    expect(['idle', 'ended']).toContain(session.state);
  }
}

/** Plays what is left as a viewer would, tapping Up Next only after the session has ended. */
async function playRemainingItems(app) {
  for (let turn = 0; turn <= 2 * TITLES.length; turn += 1) {
    const {state, receiver} = app.getSession();
    const {nextItem} = app.queue.store.getState();
    if (state === 'playing' || state === 'paused') {
      app.session.play();
      await app.finishItem();
    } else if (!receiver && nextItem) {
      app.session.castQueueItem(nextItem.id);
      await app.connect();
    }
  }
}

async function runSequence(seed, trace) {
  const getRandom = createRandom(seed);
  const tv = createFaultyReceiver(getRandom);
  const {finishedTitles, soughtTitles, stopRecording} = recordPlayer();
  const app = await startFakeCasting({
    tv,
    isConnected: false,
    capabilities: {queue: getRandom() < 0.75},
  });
  const leftTitles = new Set();
  const aimedTitles = new Set();
  const actions = Object.entries(
    createActions({app, getRandom, leftTitles, aimedTitles}),
  );
  try {
    await app.castAll(
      TITLES.map(title =>
        createVideo(title, {query: getRandom() < 0.25 ? 'mode=relay' : ''}),
      ),
    );
    await app.connect();
    await advanceSec(3);
    for (let step = 0; step < STEP_COUNT; step += 1) {
      const [name, runAction] =
        actions[Math.floor(getRandom() * actions.length)];
      trace.push(name);
      await runAction();
      await advanceSec(getRandom() ** 2 * 2);
      expectResumePointToBeRecent(app);
    }
    tv.stopFaults();
    await advanceSec(RECOVERY_SEC);
    tv.pollStatus();
    expectPhoneToMatchTv(app);
    expect([...soughtTitles].filter(title => !aimedTitles.has(title))).toEqual(
      [],
    );
    await playRemainingItems(app);

    const skippedTitles = TITLES.filter(
      title => !finishedTitles.includes(title) && !leftTitles.has(title),
    );
    expect({
      skippedTitles,
      finishedTitles,
      listedTitles: app.getQueueTitles(),
    }).toEqual({
      skippedTitles: [],
      finishedTitles: [...new Set(finishedTitles)],
      listedTitles: [],
    });
    expect(app.shownNotices.filter(({isError}) => isError)).toEqual([]);
  } finally {
    stopRecording();
    app.casting.dispose();
    jest.clearAllTimers();
  }
}

const FIRST_SEEDS = Array.from(
  {length: SEQUENCE_COUNT / SEQUENCES_PER_TEST},
  (_, index) => index * SEQUENCES_PER_TEST,
);

test.each(FIRST_SEEDS)(
  'random faults from seed %d leave no stuck state, skipped or repeated item, or old resume point',
  async firstSeed => {
    const failures = [];
    for (
      let seed = firstSeed;
      seed < firstSeed + SEQUENCES_PER_TEST;
      seed += 1
    ) {
      const trace = [];
      await runSequence(seed, trace).catch(error =>
        failures.push(`Seed ${seed} (${trace.join(', ')}): ${error.message}`),
      );
    }
    expect(failures).toEqual([]);
  },
);
