import { createHash } from 'node:crypto';

export function hashToHex(text: string): string {
  return createHash('sha256').update(text).digest('hex');
}

export function hashToInteger(text: string): number {
  return parseInt(hashToHex(text).slice(0, 7), 16);
}

/** Returns a value in [0, 1) that depends only on the two integers, so any hour can be computed without its predecessors. */
export function getNoise(stream: number, index: number): number {
  let bits = Math.imul(stream, 0x9e3779b1) ^ Math.imul(index, 0x85ebca6b);
  bits = Math.imul(bits ^ (bits >>> 16), 0x7feb352d);
  bits = Math.imul(bits ^ (bits >>> 15), 0x846ca68b);
  return ((bits ^ (bits >>> 16)) >>> 0) / 2 ** 32;
}

export function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) throw new RangeError(`items must have an element for index ${index}`);
  return item;
}

export interface Random {
  drawNumber(min: number, max: number): number;
  /** `max` is inclusive. */
  drawInteger(min: number, max: number): number;
  drawBoolean(probability: number): boolean;
  drawItem<Item>(items: readonly Item[]): Item;
}

export function createRandom(seedText: string): Random {
  const stream = hashToInteger(seedText);
  let drawCount = 0;
  const drawNumber = (min: number, max: number): number => min + getNoise(stream, drawCount++) * (max - min);
  const drawInteger = (min: number, max: number): number => Math.floor(drawNumber(min, max + 1));
  return {
    drawNumber,
    drawInteger,
    drawBoolean: (probability) => drawNumber(0, 1) < probability,
    drawItem: (items) => getCyclicItem(items, drawInteger(0, items.length - 1)),
  };
}
