import type { Illustration } from './definitions';

/** Each image is required on demand, because Node loads this module too and cannot require a PNG. */
const ILLUSTRATION_LOADERS: Record<Illustration, () => number> = {
  beans: () => require('@/assets/sample/beans.png'),
  book: () => require('@/assets/sample/book.png'),
  chart: () => require('@/assets/sample/chart.png'),
  cup: () => require('@/assets/sample/cup.png'),
  gift: () => require('@/assets/sample/gift.png'),
  glass: () => require('@/assets/sample/glass.png'),
  keyboard: () => require('@/assets/sample/keyboard.png'),
};

/** Returns the module id of the bundled image. */
export function loadIllustration(illustration: Illustration): number {
  return ILLUSTRATION_LOADERS[illustration]();
}
