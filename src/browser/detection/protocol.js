// Shared by the detection script and the service that validates its messages.

export const MAX_MESSAGE_LENGTH = 64 * 1024;
export const MAX_URL_LENGTH = 8192;
export const MAX_TITLE_LENGTH = 200;
export const MAX_LIST_LENGTH = 50;

/** Every MediaSourceKind, strongest evidence first. */
export const SOURCE_KINDS = [
  'element',
  'network',
  'document',
  'metadata',
  'config',
  'request',
  'link',
];

/**
 * @param {{source: string}} media
 * @returns {number} 0 for the strongest evidence.
 */
export function getSourceRank({source}) {
  return SOURCE_KINDS.indexOf(source);
}

/**
 * @param {{source: string}} media
 * @returns {boolean} Whether the page uses the media, as opposed to mentioning it.
 */
export function hasStrongEvidence({source}) {
  return source === 'element' || source === 'network';
}

/**
 * Combines two reports of one URL. The fields of `update` win, unless its
 * evidence is weaker: then it only fills gaps.
 *
 * @template {{source: string}} Report
 * @param {Report | undefined} existing
 * @param {Report} update Has no undefined values.
 * @returns {Report}
 */
export function mergeReports(existing, update) {
  return existing && getSourceRank(update) > getSourceRank(existing)
    ? {...update, ...existing}
    : {...existing, ...update};
}

/**
 * @param {object} fields
 * @returns {object} A copy without null and undefined values.
 */
export function omitAbsentFields(fields) {
  const presentFields = {};
  for (const [name, value] of Object.entries(fields)) {
    if (value !== undefined && value !== null) {
      presentFields[name] = value;
    }
  }
  return presentFields;
}
