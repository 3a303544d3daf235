import { getChordLength, getSiteFields } from '../../src/matching/combinations/sites.js';
import { toNeighbor } from '../../src/matching/replica/neighbors.js';

const MAX_COMBINATIONS = 10;

/** Facilities as a search around `center` passes them to `findCombinations`. */
export function toCandidates(facilities, center = { lat: 42, lng: -93 }) {
  return facilities.map((facility, rowId) =>
    toNeighbor(center, { rowId, ...facility, ...getSiteFields(facility) }),
  );
}

function shareADay(facilities) {
  return facilities.every(({ availableFrom }) =>
    facilities.every(({ availableUntil }) => !availableUntil || availableFrom <= availableUntil),
  );
}

function compareCombinations(first, second) {
  if (first.spread !== second.spread) return first.spread - second.spread;
  const position = first.indexes.findLastIndex((index, at) => index !== second.indexes[at]);
  return first.indexes[position] - second.indexes[position];
}

function enumerateSets(facilities, siteCount, { min, max }) {
  const indexes = [];
  let best = [];

  function getSpread() {
    let spread = 0;
    for (let from = 1; from < siteCount; from += 1) {
      for (let to = 0; to < from; to += 1) {
        spread = Math.max(
          spread,
          getChordLength(facilities[indexes[from]], facilities[indexes[to]]),
        );
      }
    }
    return spread;
  }

  function keepIfBetter() {
    const combination = { indexes, spread: getSpread() };
    const isFull = best.length === MAX_COMBINATIONS;
    if (isFull && compareCombinations(combination, best.at(-1)) > 0) return;
    if (!shareADay(indexes.map((index) => facilities[index]))) return;
    best = [...best, { ...combination, indexes: [...indexes] }]
      .sort(compareCombinations)
      .slice(0, MAX_COMBINATIONS);
  }

  function visitSets(startIndex, total) {
    if (indexes.length === siteCount) {
      if (total >= min && total <= max) keepIfBetter();
      return;
    }
    for (let index = startIndex; index < facilities.length; index += 1) {
      indexes.push(index);
      visitSets(index + 1, total + facilities[index].capacityHead);
      indexes.pop();
    }
  }

  visitSets(0, 0);
  return best.map((combination) => combination.indexes.map((index) => facilities[index]));
}

/** The reference for `findCombinations`: visits every set of a size, with no pruning. */
export function enumerateCombinations(candidates, capacityRange) {
  const facilities = candidates
    .toSorted((first, second) => first.distanceMiles - second.distanceMiles)
    .map(({ listing }) => listing)
    .filter(({ capacityHead }) => capacityHead < capacityRange.min);
  const combinations = [];
  for (
    let siteCount = 2;
    siteCount <= 4 && combinations.length < MAX_COMBINATIONS;
    siteCount += 1
  ) {
    combinations.push(...enumerateSets(facilities, siteCount, capacityRange));
  }
  return combinations.slice(0, MAX_COMBINATIONS);
}
