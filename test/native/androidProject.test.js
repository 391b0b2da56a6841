import {XMLParser} from 'fast-xml-parser';
import {strFromU8, unzipSync} from 'fflate';
import {readFileSync} from 'node:fs';
import path from 'node:path';
import {
  findCaptures,
  findFiles,
  readSources,
  readText,
} from './support/sourceFiles.js';

const MAIN_DIRECTORY = 'android/app/src/main';

// For each permission, source text that shows the app using it.
const USAGE_BY_PERMISSION = {
  ACCESS_NETWORK_STATE: 'ConnectivityManager',
  ACCESS_WIFI_STATE: '@react-native-community/netinfo',
  CHANGE_WIFI_MULTICAST_STATE: 'react-native-zeroconf',
  FOREGROUND_SERVICE: 'registerForegroundService',
  FOREGROUND_SERVICE_CONNECTED_DEVICE: 'TYPE_CONNECTED_DEVICE',
  INTERNET: 'expo/fetch',
  POST_NOTIFICATIONS: 'displayNotification',
  READ_EXTERNAL_STORAGE: 'expo-media-library',
  READ_MEDIA_AUDIO: 'MediaStore.Audio',
  READ_MEDIA_IMAGES: 'expo-media-library',
  READ_MEDIA_VIDEO: 'expo-media-library',
  READ_MEDIA_VISUAL_USER_SELECTED: 'presentPermissionsPicker',
  WAKE_LOCK: 'newWakeLock',
};

const packageJson = JSON.parse(readText('package.json'));
const appGradle = readText('android/app/build.gradle');
const manifestText = readText(`${MAIN_DIRECTORY}/AndroidManifest.xml`);
const {manifest} = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
}).parse(manifestText);

const getPermissionName = element => element['android:name'].split('.').pop();
const listedPermissions = manifest['uses-permission'].map(getPermissionName);
const declaredPermissions = manifest['uses-permission']
  .filter(element => element['tools:node'] !== 'remove')
  .map(getPermissionName);

/** The manifests of a library's sources and of the archives that it ships. */
function readLibraryManifests(directory) {
  const isManifest = ({name}) => name === 'AndroidManifest.xml';
  const archivedManifests = findFiles(`${directory}/android/libs`, /\.aar$/)
    .map(filePath => unzipSync(readFileSync(filePath), {filter: isManifest}))
    .map(entries => strFromU8(entries['AndroidManifest.xml']));
  return [
    readSources(`${directory}/android/src/main`, /^AndroidManifest/),
    ...archivedManifests,
  ].join('\n');
}

describe('permissions', () => {
  test('exactly the permissions that the app uses are declared', () => {
    const appSource =
      readSources('src/platform', /\.jsx?$/) + readSources('modules', /\.kt$/);
    const usedPermissions = Object.keys(USAGE_BY_PERMISSION).filter(name =>
      appSource.includes(USAGE_BY_PERMISSION[name]),
    );

    expect([...declaredPermissions].sort()).toEqual(usedPermissions);
  });

  test('each permission that a library merges in is declared or removed', () => {
    const libraryManifests = Object.keys(packageJson.dependencies)
      .map(name => readLibraryManifests(`node_modules/${name}`))
      .concat(readSources('modules', /AndroidManifest\.xml$/))
      .join('\n');
    const mergedPermissions = findCaptures(
      libraryManifests,
      /android\.permission\.(\w+)/g,
    );

    expect(mergedPermissions).toContain('SCHEDULE_EXACT_ALARM');
    expect(listedPermissions).toEqual(
      expect.arrayContaining(mergedPermissions),
    );
  });
});

describe('manifest', () => {
  test('allows plain HTTP', () => {
    expect(manifest.application['android:usesCleartextTraffic']).toBe('true');
  });

  test('keeps browsing data out of backups', () => {
    expect(manifest.application['android:allowBackup']).toBe('false');
  });

  test("replaces the type of notifee's foreground service", () => {
    expect(manifest.application.service).toMatchObject({
      'android:name': 'app.notifee.core.ForegroundService',
      'android:foregroundServiceType': 'connectedDevice',
      'tools:replace': 'android:foregroundServiceType',
    });
  });
});

test('each referenced resource exists', () => {
  const xml = readSources(MAIN_DIRECTORY, /(?<!rn_edit_text_material)\.xml$/);
  const references = [
    ...findCaptures(
      xml,
      /[">]@(?:color|drawable|mipmap|string|style)\/([\w.]+)/g,
    ),
    ...findCaptures(
      readSources('src/platform', /\.js$/),
      /smallIcon: '(\w+)'/g,
    ),
  ];
  const resourceNames = [
    ...findCaptures(xml, /<(?:color|string|style) name="([\w.]+)"/g),
    ...findFiles(`${MAIN_DIRECTORY}/res`, /\.(png|xml)$/).map(
      filePath => path.parse(filePath).name,
    ),
  ];

  expect(references).toContain('ic_notification');
  expect(resourceNames).toEqual(expect.arrayContaining(references));
});

describe('the media controls', () => {
  const moduleDirectory = 'modules/media-controls/android/src/main';
  const kotlin = readSources(moduleDirectory, /\.kt$/);

  test('have a drawable for each one that Kotlin references', () => {
    const drawableNames = findFiles(`${moduleDirectory}/res`, /\.xml$/).map(
      filePath => path.parse(filePath).name,
    );

    expect(findCaptures(kotlin, /R\.drawable\.(\w+)/g)).toEqual(
      drawableNames.sort(),
    );
  });

  test('have an icon for each PlaybackAction', () => {
    const [, actionType] = /@typedef \{(.*)\} PlaybackAction/.exec(
      readText('src/platform/platformTypes.js'),
    );

    expect(findCaptures(kotlin, /(?:_ID = |^ +)"(\w+)"/gm)).toEqual(
      findCaptures(actionType, /'(\w+)'/g),
    );
  });
});

test('the version equals that of package.json', () => {
  expect(appGradle).toContain(`versionName "${packageJson.version}"`);
});

describe('release signing', () => {
  test('the project contains no keystore', () => {
    expect(findFiles('android', /\.(jks|keystore|p12)$/)).toEqual([]);
  });

  test('a release does not use the debug key', () => {
    expect(appGradle).not.toMatch(/signingConfigs\W+debug/);
  });

  test('no Gradle file holds a password', () => {
    expect(
      readSources('android', /(\.gradle|gradle\.properties)$/),
    ).not.toMatch(/password\s*(=|\s['"])/i);
  });
});
