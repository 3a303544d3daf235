import seedrandom from 'seedrandom';

/** Repeatable choices, so that every start shows the same market. */
export function createRandom(seed) {
  const drawFraction = seedrandom(seed);
  const drawInteger = (min, max) => min + Math.floor(drawFraction() * (max - min + 1));
  const drawBoolean = (probability) => drawFraction() < probability;

  return {
    drawInteger,
    drawBoolean,
    drawItem: (items) => items[drawInteger(0, items.length - 1)],
    drawSubset: (items, probability) => items.filter(() => drawBoolean(probability)),
  };
}
