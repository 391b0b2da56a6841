import {existsSync, readdirSync} from 'node:fs';
import path from 'node:path';
import plist from 'plist';
import xcode from 'xcode';
import {
  findCaptures,
  findFiles,
  readSources,
  readText,
} from './support/sourceFiles.js';

const PROJECT_PATH = 'ios/Beamlet.xcodeproj/project.pbxproj';
const TARGET_NAMES = ['Beamlet', 'BeamletShare'];

const sections = xcode.project(PROJECT_PATH).parseSync().hash.project.objects;
const objectsById = Object.assign({}, ...Object.values(sections));
const listObjects = isa =>
  Object.values(sections[isa]).filter(value => value.isa === isa);
const resolveList = references =>
  references.map(({value}) => objectsById[value]);
const unquote = value => value.replaceAll('"', '');
const readPlist = filePath => plist.parse(readText(`ios/${filePath}`));

const findTarget = targetName =>
  listObjects('PBXNativeTarget').find(({name}) => name === targetName);

const getBuildSettings = owner =>
  resolveList(
    objectsById[owner.buildConfigurationList].buildConfigurations,
  ).map(({buildSettings}) => buildSettings);

function listPhaseFiles(targetName, isa) {
  const phases = resolveList(findTarget(targetName).buildPhases);
  return resolveList(phases.find(phase => phase.isa === isa).files).map(
    ({fileRef}) => unquote(objectsById[fileRef].path),
  );
}

describe('Xcode project', () => {
  test('each object id that it references is defined', () => {
    const ids = findCaptures(readText(PROJECT_PATH), /\b([0-9A-F]{24})\b/g);

    expect(ids.filter(id => !objectsById[id])).toEqual([]);
  });

  test('each file in a group exists', () => {
    const filePaths = listObjects('PBXGroup').flatMap(group =>
      resolveList(group.children)
        .filter(({isa}) => isa === 'PBXFileReference')
        .filter(({sourceTree}) => sourceTree === '"<group>"')
        .map(file => path.join('ios', group.path ?? '', unquote(file.path))),
    );

    expect(filePaths).toContain(path.join('ios/Beamlet/AppDelegate.swift'));
    expect(filePaths.filter(filePath => !existsSync(filePath))).toEqual([]);
  });

  test('the app embeds the Share Extension', () => {
    expect(listPhaseFiles('Beamlet', 'PBXCopyFilesBuildPhase')).toEqual([
      'BeamletShare.appex',
    ]);
  });

  test('the version equals that of package.json', () => {
    const {version} = JSON.parse(readText('package.json'));
    const settings = getBuildSettings(listObjects('PBXProject')[0]);

    expect(settings.map(({MARKETING_VERSION}) => MARKETING_VERSION)).toEqual([
      version,
      version,
    ]);
  });
});

describe.each(TARGET_NAMES)('target %s', targetName => {
  test('compiles each Swift file in its directory', () => {
    const swiftPaths = findFiles(`ios/${targetName}`, /\.swift$/).map(
      filePath => `${targetName}/${path.basename(filePath)}`,
    );

    expect(listPhaseFiles(targetName, 'PBXSourcesBuildPhase')).toEqual(
      expect.arrayContaining(swiftPaths),
    );
  });

  test('bundles a privacy manifest', () => {
    expect(listPhaseFiles(targetName, 'PBXResourcesBuildPhase')).toContain(
      `${targetName}/PrivacyInfo.xcprivacy`,
    );
  });

  test('is entitled to the App Group that its Info.plist names', () => {
    for (const settings of getBuildSettings(findTarget(targetName))) {
      const entitlements = readPlist(settings.CODE_SIGN_ENTITLEMENTS);

      expect(entitlements['com.apple.security.application-groups']).toEqual([
        readPlist(settings.INFOPLIST_FILE).AppGroupId,
      ]);
    }
  });
});

describe('Info.plist', () => {
  const info = readPlist('Beamlet/Info.plist');

  test('allows plain HTTP with no key that would make iOS ignore that', () => {
    expect(info.NSAppTransportSecurity).toEqual({NSAllowsArbitraryLoads: true});
  });

  // An app built with the iOS 27 SDK ends at launch without a scene delegate.
  test('names the scene delegate that Expo provides', () => {
    const [scene] =
      info.UIApplicationSceneManifest.UISceneConfigurations
        .UIWindowSceneSessionRoleApplication;

    expect(
      readText('node_modules/expo/ios/AppDelegates/ExpoAppSceneDelegate.swift'),
    ).toContain(`@objc(${scene.UISceneDelegateClassName})`);
  });

  test('registers the font of each icon package', () => {
    const {dependencies} = JSON.parse(readText('package.json'));
    const fontNames = Object.keys(dependencies)
      .filter(name => name.startsWith('@react-native-vector-icons/'))
      .flatMap(name => readdirSync(`node_modules/${name}/fonts`));

    expect(info.UIAppFonts).toEqual(fontNames);
  });

  test('lists the Bonjour service of Google Cast', () => {
    expect(info.NSBonjourServices).toEqual(['_googlecast._tcp']);
  });

  // WKWebView's upload and image menus need the camera, microphone and
  // add-to-library descriptions: iOS ends an app that lacks them.
  test('describes exactly the permissions that the app or a page can request', () => {
    expect(
      Object.keys(info).filter(key => /UsageDescription$/.test(key)),
    ).toEqual([
      'NSCameraUsageDescription',
      'NSLocalNetworkUsageDescription',
      'NSMicrophoneUsageDescription',
      'NSPhotoLibraryAddUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  test('registers the URL scheme that the Share Extension opens', () => {
    const extensionSource = readSources('ios/BeamletShare', /\.swift$/);

    expect(info.CFBundleURLTypes[0].CFBundleURLSchemes).toEqual(
      findCaptures(extensionSource, /URL\(string: "(\w+):/g),
    );
  });
});

test('the app delegate provides the factory that the scene delegate starts', () => {
  expect(readText('ios/Beamlet/AppDelegate.swift')).toMatch(
    /class AppDelegate: .*\bExpoReactNativeFactoryProvider\b/,
  );
});

test('each image that the asset catalog names exists', () => {
  const imagePaths = findFiles('ios/Beamlet', /Contents\.json$/).flatMap(
    filePath =>
      (JSON.parse(readText(filePath)).images ?? []).map(({filename}) =>
        path.join(path.dirname(filePath), filename),
      ),
  );

  expect(imagePaths.sort()).toEqual(findFiles('ios/Beamlet', /\.png$/).sort());
});
