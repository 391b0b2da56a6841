import notifee from '@notifee/react-native';
import {
  ANDROID_CHANNEL,
  createAndroidNotification,
  createAndroidOverflowNotification,
  OVERFLOW_ID,
} from './notificationContent.js';

/**
 * Android's playback notification and the foreground service behind it. The
 * caller awaits each call before it makes the next.
 *
 * @param {{appState: import('./platformTypes.js').Platform['appState']}} dependencies
 */
export function createForegroundService({appState}) {
  let isRunning = false;
  const taskResolvers = [];

  // JavaScript timers fire in the background only while this task is pending.
  // notifee starts it asynchronously, possibly after `stop`.
  notifee.registerForegroundService(async () => {
    if (isRunning) {
      await new Promise(resolve => taskResolvers.push(resolve));
    }
  });

  const display = playback =>
    notifee.displayNotification(
      createAndroidNotification(playback, {asForegroundService: isRunning}),
    );

  async function start(playback) {
    isRunning = true;
    try {
      // notifee downloads the art first; the user could leave the app meanwhile.
      await display({...playback, artUrl: null});
    } catch {
      // The app left the foreground. The next `show` tries again.
      isRunning = false;
    }
  }

  return {
    async show(playback) {
      await notifee.createChannel(ANDROID_CHANNEL);
      // Android 12 and later refuse to start the service from the background.
      if (!isRunning && appState.getState() === 'active') {
        await start(playback);
      }
      const overflow = createAndroidOverflowNotification(playback);
      await (overflow
        ? notifee.displayNotification(overflow)
        : notifee.cancelNotification(OVERFLOW_ID));
      await display(playback);
    },
    async stop() {
      if (isRunning) {
        isRunning = false;
        taskResolvers.splice(0).forEach(resolve => resolve());
        await notifee.stopForegroundService();
      }
    },
  };
}
