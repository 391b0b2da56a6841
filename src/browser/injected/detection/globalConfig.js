// Finds configuration that no markup shows: built by code, or in an external script.
import {
  findMediaInText,
  findMediaInValue,
  hasMediaHint,
} from './configScanner.js';
import {observeMethod} from './hooks.js';
import {reportMedia} from './reporter.js';

const CONFIG_NAME =
  /player|video|media|stream|source|config|setting|flashvars|playlist|hls|state|data/i;
const MAX_DEPTH = 7;
const MAX_PROPERTY_COUNT = 3000;
const MAX_STRING_LENGTH = 8192;

const isPlainData = value =>
  Array.isArray(value) ||
  (typeof value === 'object' &&
    value !== null &&
    Object.getPrototypeOf(value) === Object.prototype);

// Reading the descriptor runs no getter of the page.
const getDataProperty = (owner, name) =>
  Object.getOwnPropertyDescriptor(owner, name)?.value;

function copyPlainData(value, depth, budget) {
  if (typeof value === 'number' || typeof value === 'string') {
    return String(value).length <= MAX_STRING_LENGTH ? value : undefined;
  }
  if (depth > MAX_DEPTH || !isPlainData(value)) {
    return undefined;
  }
  const copy = Array.isArray(value) ? [] : {};
  for (const name of Object.keys(value).slice(0, budget.propertyCount)) {
    budget.propertyCount = Math.max(0, budget.propertyCount - 1);
    copy[name] = copyPlainData(getDataProperty(value, name), depth + 1, budget);
  }
  return copy;
}

/** Scans the plain data in global variables that are named like configuration. */
export function scanGlobalVariables() {
  const budget = {propertyCount: MAX_PROPERTY_COUNT};
  for (const name of Object.keys(window).filter(key => CONFIG_NAME.test(key))) {
    const copy = copyPlainData(getDataProperty(window, name), 0, budget);
    if (copy !== undefined) {
      findMediaInText(`${name}=${JSON.stringify(copy)}`).forEach(report =>
        reportMedia(report),
      );
    }
  }
}

/** Reports the stream URLs that the page decodes from Base64. */
export function watchBase64Decoding() {
  observeMethod(window, 'atob', ({result}) => {
    const isUrlOrJson =
      result.length <= MAX_STRING_LENGTH && /^(https?:|[/{[])/.test(result);
    if (isUrlOrJson && hasMediaHint(result)) {
      findMediaInValue(result).forEach(report => reportMedia(report));
    }
  });
}
