import {readdirSync} from 'node:fs';
import {
  findCaptures,
  findFiles,
  readSources,
  readText,
} from './support/sourceFiles.js';

// Functions that JavaScript calls on one platform only.
const PLATFORM_BY_FUNCTION = {
  'BrowserEngine.setBlockedHosts': 'android',
  'BrowserEngine.setContentRules': 'apple',
  'DeviceServices.getAssetFileUri': 'apple',
  'DeviceServices.persistUriPermission': 'android',
  'DeviceServices.setBackgroundLock': 'android',
};

const adapterSources = findFiles('src/platform', /(?<!\.test)\.jsx?$/).map(
  readText,
);

/** The calls and event names in the adapters that use the module `moduleName`. */
function readJavaScriptUsage(moduleName) {
  const binding = new RegExp(
    `(export )?const (\\w+) =\\s*require\\w*NativeModule\\(\\s*'${moduleName}'`,
  );
  const source = adapterSources.find(text => binding.test(text));
  if (!source) {
    throw new Error(`No adapter in src/platform requires ${moduleName}`);
  }
  const [, isExported, variable] = binding.exec(source);
  const text = isExported ? adapterSources.join('\n') : source;
  const calls = new RegExp(`\\b${variable}\\s*\\??\\.(\\w+)\\(`, 'g');
  return {
    functions: findCaptures(text, calls).filter(name => name !== 'addListener'),
    events: findCaptures(source, /'(on[A-Z]\w+)'/g),
  };
}

function readImplementation(directory, platform) {
  const source =
    platform === 'android'
      ? readSources(`modules/${directory}/android`, /\.kt$/)
      : readSources(`modules/${directory}/ios`, /\.swift$/);
  const eventList = /\bEvents\(([^)]*)\)/.exec(source)?.[1] ?? '';
  return {
    source,
    moduleName: /\bName\("(\w+)"\)/.exec(source)?.[1],
    functions: findCaptures(source, /Function(?:<.*>)?\("(\w+)"\)/g),
    events: findCaptures(eventList, /"(\w+)"/g),
    sentEvents: findCaptures(source, /sendEvent\(\s*"(\w+)"/g),
  };
}

const implementations = readdirSync('modules').flatMap(directory => {
  const config = JSON.parse(
    readText(`modules/${directory}/expo-module.config.json`),
  );
  return config.platforms.map(platform => ({
    directory,
    platform,
    classNames: config[platform].modules,
    ...readImplementation(directory, platform),
  }));
});

describe.each(implementations)('$directory on $platform', implementation => {
  const {moduleName, platform, source} = implementation;

  test('defines exactly the functions that JavaScript calls', () => {
    const expectedFunctions = readJavaScriptUsage(moduleName).functions.filter(
      name =>
        (PLATFORM_BY_FUNCTION[`${moduleName}.${name}`] ?? platform) ===
        platform,
    );

    expect(implementation.functions).toEqual(expectedFunctions);
  });

  test('declares exactly the events that JavaScript listens to', () => {
    expect(implementation.events).toEqual(
      readJavaScriptUsage(moduleName).events,
    );
  });

  test('sends exactly the events that it declares', () => {
    expect(implementation.sentEvents).toEqual(implementation.events);
  });

  test('has the class that its config names', () => {
    const className = /class (\w+) ?: Module\b/.exec(source)[1];
    const packages = findCaptures(source, /^package (\S+)/gm);
    const qualifiedNames =
      platform === 'android'
        ? packages.map(name => `${name}.${className}`)
        : [className];

    expect(qualifiedNames).toEqual(
      expect.arrayContaining(implementation.classNames),
    );
  });
});

describe('the react-native-webview extension', () => {
  const patch = readSources('patches', /^react-native-webview/);

  test('Kotlin posts exactly the events that the patch declares', () => {
    const kotlin = readSources('modules/browser-engine/android', /\.kt$/);

    expect(findCaptures(kotlin, /postEvent\("top(\w+)"/g)).toEqual(
      findCaptures(patch, /^\+ +on(\w+)\?: CodegenTypes/gm),
    );
  });

  test('Swift reads the notification and keys that the patch posts', () => {
    const swift = readSources('modules/browser-engine/ios', /\.swift$/);

    expect(
      findCaptures(swift, /(?:Notification\.Name\(|userInfo\?\[)"(\w+)"/g),
    ).toEqual(
      findCaptures(patch, /^\+(?:.*postNotificationName:| +)@"(\w+)"/gm),
    );
  });

  test('the patch is for the installed version', () => {
    const {version} = JSON.parse(
      readText('node_modules/react-native-webview/package.json'),
    );

    expect(readdirSync('patches')).toContain(
      `react-native-webview+${version}.patch`,
    );
  });
});
