import path from 'node:path';

import { ROOT_DIRECTORY } from '@/scripts/expoCli';

import type { CapturePlan } from './captureFlow';
import { DARK_VARIANT, DEFAULT_VARIANT, LARGE_TEXT_VARIANTS, STANDARD_VARIANTS } from './variants';

/** Captures every variant of the steps whose "flow-step" name matches `namePattern`. */
export function createReviewPlan(namePattern: RegExp): CapturePlan {
  return {
    outputDirectory: path.join(ROOT_DIRECTORY, 'screenshots'),
    scale: 'device',
    listCaptures(flow, step) {
      const name = `${flow.name}-${step.name}`;
      if (!namePattern.test(name)) return [];
      const variants = [...STANDARD_VARIANTS, ...(step.hasLargeText ? LARGE_TEXT_VARIANTS : [])];
      return variants.map((variant) => ({ variant, fileName: `${name}.${variant.name}.png` }));
    },
  };
}

export const README_PLAN: CapturePlan = {
  outputDirectory: path.join(ROOT_DIRECTORY, 'docs/images'),
  scale: 'css',
  listCaptures: (_flow, { name }) => [
    { variant: name === 'ad-group' ? DARK_VARIANT : DEFAULT_VARIANT, fileName: `${name}.png` },
  ],
};
