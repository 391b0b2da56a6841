import {getCategoryNames} from '../groups.js';

/**
 * @typedef {object} PlaylistLocks
 * @property {boolean} isLocked The whole playlist.
 * @property {string[]} categories
 * @property {string[]} channelIds Channels with a lock of their own.
 * @property {string[]} categoryChannelIds Channels that inherit a lock: those in `categories`, and other entries for a locked stream.
 *
 * @typedef {object} LockTarget A channel, a category or, with neither field, a playlist.
 * @property {string} playlistId
 * @property {string} [category]
 * @property {string} [channelId]
 */

/** @type {PlaylistLocks} */
export const NO_LOCKS = {
  isLocked: false,
  categories: [],
  channelIds: [],
  categoryChannelIds: [],
};
const FULL_LOCK = {...NO_LOCKS, isLocked: true};

/** @param {PlaylistLocks} locks */
export const hasAnyLock = locks =>
  locks.isLocked || locks.categories.length > 0 || locks.channelIds.length > 0;

export const isValidLockRecord = locksByPlaylistId =>
  Object.values(locksByPlaylistId).every(
    locks =>
      typeof locks.isLocked === 'boolean' &&
      Array.isArray(locks.categories) &&
      Array.isArray(locks.channelIds) &&
      Array.isArray(locks.categoryChannelIds),
  );

/**
 * Locks that are not read yet, or cannot be read, count as a lock on every
 * playlist.
 *
 * @returns {PlaylistLocks} What the parent has locked, whether or not the PIN is entered.
 */
export function selectLocks(state, playlistId) {
  if (!state.hasPin) {
    return NO_LOCKS;
  }
  return state.locksByPlaylistId === null
    ? FULL_LOCK
    : (state.locksByPlaylistId[playlistId] ?? NO_LOCKS);
}

/** @returns {PlaylistLocks} What needs the PIN at this moment. */
export function selectEnforcedLocks(state, playlistId) {
  return state.isUnlocked ? NO_LOCKS : selectLocks(state, playlistId);
}

/** @param {PlaylistLocks} locks */
function isGroupLocked(locks, group) {
  return (
    locks.categories.length > 0 &&
    getCategoryNames(group).some(name => locks.categories.includes(name))
  );
}

const lockedIdsByLocks = new WeakMap();

/**
 * @param {PlaylistLocks} locks
 * @returns {Set<string>} The channels with a lock of their own or an inherited one.
 */
export function getLockedIds(locks) {
  if (!lockedIdsByLocks.has(locks)) {
    const ids = new Set([...locks.channelIds, ...locks.categoryChannelIds]);
    lockedIdsByLocks.set(locks, ids);
  }
  return lockedIdsByLocks.get(locks);
}

/**
 * @param {PlaylistLocks} locks
 * @param {{id: string, group: string}} channel
 */
export function isChannelLocked(locks, {id, group}) {
  return (
    locks.isLocked || getLockedIds(locks).has(id) || isGroupLocked(locks, group)
  );
}

/**
 * @param {PlaylistLocks} locks
 * @param {import('../playlistTypes.js').ChannelIndex} index
 * @returns {Set<string>} The `group` values that name a locked category.
 */
export function findLockedGroups(locks, index) {
  return new Set(
    locks.categories.flatMap(name => index.groupsByCategory.get(name) ?? []),
  );
}

function setMembership(values, value, isMember) {
  const others = values.filter(other => other !== value);
  return isMember ? [...others, value] : others;
}

/**
 * @param {PlaylistLocks} locks
 * @param {LockTarget} target
 * @param {boolean} isLocked
 * @returns {PlaylistLocks}
 */
export function applyLock(locks, {category, channelId}, isLocked) {
  if (channelId !== undefined) {
    const channelIds = setMembership(locks.channelIds, channelId, isLocked);
    return {...locks, channelIds};
  }
  if (category !== undefined) {
    const categories = setMembership(locks.categories, category, isLocked);
    return {...locks, categories};
  }
  return {...locks, isLocked};
}
