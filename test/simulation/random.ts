import {createHash} from 'node:crypto';

/** A deterministic random stream, identified by `name`. */
export function createRandom(name) {
  let drawCount = 0;
  const getFraction = () =>
    createHash('sha256')
      .update(`${name}/${drawCount++}`)
      .digest()
      .readUInt32BE() /
    2 ** 32;
  const getInteger = (min, max) =>
    min + Math.floor(getFraction() * (max - min + 1));
  return {
    getInteger,
    getBoolean: probability => getFraction() < probability,
    pickItem: items => items[getInteger(0, items.length - 1)],
  };
}
