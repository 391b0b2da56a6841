import {requireNativeModule} from 'expo';

/**
 * The module in modules/device-services.
 *
 * @type {{
 *   getAppVersion: () => string,
 *   isVpnActive: () => boolean,
 *   setBackgroundLock: (isHeld: boolean) => void,
 *   persistUriPermission: (contentUri: string) => Promise<boolean>,
 *   getAssetFileUri: (localIdentifier: string) => Promise<string>,
 * }} `setBackgroundLock` and `persistUriPermission` exist on Android only,
 *   `getAssetFileUri` on iOS only.
 */
export const deviceServices = requireNativeModule('DeviceServices');
