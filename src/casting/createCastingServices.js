import {createId} from '../utils/createId.js';
import {createPlaybackNotification} from './background/createPlaybackNotification.js';
import {createWakeLockSync} from './background/createWakeLockSync.js';
import {createSleepTimer} from './createSleepTimer.js';
import {createTimers} from './createTimers.js';
import {createDevices} from './devices/createDevices.js';
import {createPhotoTimer} from './queue/createPhotoTimer.js';
import {createQueue} from './queue/createQueue.js';
import {createQueueEndTracker} from './queue/createQueueEndTracker.js';
import {createReceiverQueue} from './queue/createReceiverQueue.js';
import {createResumeActions} from './resume/createResumeActions.js';
import {createResumePoints} from './resume/createResumePoints.js';
import {createConnectActions} from './session/createConnectActions.js';
import {createConnection} from './session/createConnection.js';
import {createControls} from './session/createControls.js';
import {createLoader} from './session/createLoader.js';
import {createPlayback} from './session/createPlayback.js';
import {createRejoin} from './session/createRejoin.js';
import {createSessionClock} from './session/createSessionClock.js';
import {createSessionMachine} from './session/createSessionMachine.js';
import {createSessionStores} from './session/createSessionStores.js';
import {createStatusRouter} from './session/createStatusRouter.js';
import {createSelectionStore} from './tracks/createSelectionStore.js';
import {createSubtitleStyle} from './tracks/createSubtitleStyle.js';
import {createTracks} from './tracks/createTracks.js';

const toService = ({store, actions}) => ({store, ...actions});

/**
 * Builds the casting services around one session machine. Modules see each
 * transition in the order of their creation here, and each one depends only on
 * those above it.
 *
 * @param {object} dependencies
 * @param {import('../platform/platformTypes.js').Platform} dependencies.platform
 * @param {import('../storage/createStorage.js').Storage} dependencies.storage
 * @param {import('../utils/createNotices.js').Notices} dependencies.notices
 * @param {import('../settings/createSettings.js').Settings} dependencies.settings
 * @param {import('./delivery/deliveryTypes.js').Delivery} dependencies.delivery
 * @param {import('./castingTypes.js').ItemLock} dependencies.itemLock
 * @param {(item: object, step: 1 | -1) => Promise<object | null>} dependencies.findAdjacentChannel
 * @param {(url: string) => void} dependencies.openPage
 * @returns {import('./castingTypes.js').CastingServices}
 */
export function createCastingServices(dependencies) {
  const {platform, settings, delivery} = dependencies;
  const {castReceiver} = platform;
  const machine = createSessionMachine();
  const timers = createTimers();
  const base = {
    ...dependencies,
    castReceiver,
    machine,
    timers,
    senderId: createId(),
  };

  const clock = createSessionClock(base);
  const devices = createDevices(base);
  const queue = createQueue(base);
  const selectionStore = createSelectionStore(base);
  const subtitleStyle = createSubtitleStyle(base);
  const connection = createConnection({...base, clock});
  const loader = createLoader({...base, connection, subtitleStyle});
  const core = {...base, clock, queue, connection, loader};

  const statusRouter = createStatusRouter(core);
  const controls = createControls(core);
  const sleepTimer = createSleepTimer({...core, controls});
  const autoAdvance = {
    isEnabled: () =>
      settings.store.getState().autoPlayNext && !sleepTimer.isLastItem(),
    stores: [settings.store, sleepTimer.store],
  };
  const playback = createPlayback({...core, sleepTimer, autoAdvance});
  const rejoin = createRejoin({...core, selectionStore, sleepTimer});
  const queueEndTracker = createQueueEndTracker(core);
  const resumePoints = createResumePoints({...core, selectionStore, rejoin});
  const resumeActions = createResumeActions({
    ...core,
    playback,
    controls,
    resumePoints,
    selectionStore,
  });
  const connectActions = createConnectActions({...core, playback, rejoin});
  const tracks = createTracks({...core, subtitleStyle});
  const sessionStores = createSessionStores(core);
  const {stopCasting} = connectActions.actions;

  const disposables = [
    timers,
    clock,
    devices,
    queue,
    connection,
    loader,
    statusRouter,
    sleepTimer,
    playback,
    resumePoints,
    resumeActions,
    rejoin,
    queueEndTracker,
    tracks,
    sessionStores,
    createPhotoTimer(core),
    createReceiverQueue({...core, autoAdvance}),
    createPlaybackNotification({...core, sleepTimer, controls, stopCasting}),
    createWakeLockSync({...core, sleepTimer, autoAdvance}),
  ];

  return {
    devices: toService(devices),
    queue: toService(queue),
    resumePoints: {
      ...toService(resumePoints),
      resumeItem: resumeActions.resumeItem,
    },
    sleepTimer: toService(sleepTimer),
    tracks: toService(tracks),
    session: {
      store: sessionStores.store,
      positionStore: sessionStores.positionStore,
      castItem: resumeActions.castItem,
      ...controls,
      ...playback.actions,
      ...connectActions.actions,
    },

    listStoredItems: () => [
      ...queue.listAllItems(),
      ...resumePoints.store.getState().points.map(({item}) => item),
      ...rejoin.listItems(),
    ],

    async restore() {
      await Promise.all(
        [
          devices,
          queue,
          selectionStore,
          subtitleStyle,
          resumePoints,
          rejoin,
          queueEndTracker,
        ].map(module => module.restore()),
      );
      connectActions.rejoinLastSession();
    },

    /** Leaves the TV playing and storage as it is, like the end of the process. */
    dispose() {
      disposables.forEach(disposable => disposable.dispose());
      machine.dispose();
      castReceiver.disconnect();
      delivery.endSession();
    },
  };
}
