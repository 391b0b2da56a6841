import {getKeyDirectory} from './mediaUrls.js';

/** @typedef {import('./pageMedia.js').Candidate} Candidate */

/**
 * @param {Candidate} candidate
 * @returns {string[]} The keys of the playlists that it names, and of its redirect target.
 */
function getLinkedKeys({key, report, probedKeys}) {
  return [...(report.childKeys ?? []), ...probedKeys].filter(
    linkedKey => linkedKey !== key,
  );
}

/**
 * @param {Candidate} candidate
 * @returns {boolean}
 */
export function isMasterPlaylist({report, probe}) {
  return report.childKeys?.length > 0 || probe?.childUrls.length > 0;
}

function createDisjointSets(items) {
  const setByItem = new Map(items.map(item => [item, [item]]));
  return {
    getSet: item => setByItem.get(item),
    joinSets(first, second) {
      const [firstSet, secondSet] = [first, second].map(item =>
        setByItem.get(item),
      );
      if (firstSet !== secondSet) {
        firstSet.push(...secondSet);
        secondSet.forEach(item => setByItem.set(item, firstSet));
      }
    },
    listSets: () => [...new Set(setByItem.values())],
  };
}

/** Calls `join(first, candidate)` for each later candidate that shares a label. */
function joinByLabel(candidates, getLabels, join) {
  const firstByLabel = new Map();
  for (const candidate of candidates) {
    for (const label of getLabels(candidate)) {
      if (firstByLabel.has(label)) {
        join(firstByLabel.get(label), candidate);
      } else {
        firstByLabel.set(label, candidate);
      }
    }
  }
}

const getPlayerIds = group =>
  group.map(({report}) => report.playerId).filter(Boolean);

function areInDifferentPlayers(firstGroup, secondGroup) {
  const [firstIds, secondIds] = [firstGroup, secondGroup].map(getPlayerIds);
  return (
    firstIds.length > 0 &&
    secondIds.length > 0 &&
    !firstIds.some(id => secondIds.includes(id))
  );
}

/**
 * Partitions candidates into videos: a master playlist with its variants, a
 * redirect with its target, and the alternative sources of one player.
 *
 * @param {Candidate[]} candidates
 * @returns {Candidate[][]} In order of discovery.
 */
export function groupCandidates(candidates) {
  const {getSet, joinSets, listSets} = createDisjointSets(candidates);

  joinByLabel(candidates, ({groupIds}) => groupIds, joinSets);
  joinByLabel(
    candidates,
    candidate => [candidate.key, ...getLinkedKeys(candidate)],
    joinSets,
  );
  joinByLabel(
    candidates,
    ({renditionStem}) => [renditionStem],
    (first, second) => {
      if (!areInDifferentPlayers(getSet(first), getSet(second))) {
        joinSets(first, second);
      }
    },
  );

  // Some servers name variants per session, so the probe saw other names.
  const masters = candidates.filter(
    candidate => candidate.parsedUrl && isMasterPlaylist(candidate),
  );
  for (const candidate of candidates) {
    const {source, format} = candidate.report;
    const master =
      source === 'request' &&
      format === 'hls' &&
      !isMasterPlaylist(candidate) &&
      masters.find(other =>
        candidate.key.startsWith(getKeyDirectory(other.key)),
      );
    if (master) {
      joinSets(master, candidate);
    }
  }

  return listSets();
}
