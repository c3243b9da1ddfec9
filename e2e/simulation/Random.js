import {createHash} from 'node:crypto';

/** A random sequence that depends only on `seed`. */
export class Random {
  drawCount = 0;

  constructor(seed) {
    this.seed = seed;
  }

  /** Returns an independent sequence, so that one consumer's timing does not shift another's. */
  createChild(name) {
    return new Random(`${this.seed}/${name}`);
  }

  /** Returns a number from 0 up to, but not including, 1. */
  drawFraction() {
    const hash = createHash('sha256').update(
      `${this.seed}:${this.drawCount++}`,
    );
    return hash.digest().readUInt32BE() / 2 ** 32;
  }

  /** Both bounds are inclusive. */
  drawInteger(min, max) {
    return min + Math.floor(this.drawFraction() * (max - min + 1));
  }

  drawBoolean(probability) {
    return this.drawFraction() < probability;
  }

  /** Returns undefined for an empty array. */
  drawItem(items) {
    return items[this.drawInteger(0, items.length - 1)];
  }

  drawKey(weightsByKey) {
    const entries = Object.entries(weightsByKey);
    const totalWeight = entries.reduce((sum, [, weight]) => sum + weight, 0);
    let remainder = this.drawFraction() * totalWeight;
    return entries.find(([, weight]) => (remainder -= weight) < 0)[0];
  }
}
