import notifee from '@notifee/react-native';
import {SERVICE_NOTIFICATION} from './notificationContent.js';

/**
 * Android's foreground service. The caller awaits each call before it makes the
 * next.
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

  return {
    /**
     * Displays the notification once. If Android has stopped the service, a
     * second display restarts it without `startForeground`, which is fatal.
     */
    async start() {
      // Android 12 and later refuse to start the service from the background.
      if (isRunning || appState.getState() !== 'active') {
        return;
      }
      isRunning = true;
      try {
        await notifee.displayNotification(SERVICE_NOTIFICATION);
      } catch {
        // The app left the foreground. The next `start` tries again.
        isRunning = false;
      }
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
