import type { Driver } from './createDriver';

/** Leads from the previous step's screen to the one to capture. */
type Action = (driver: Driver) => Promise<unknown>;

export interface Step {
  name: string;
  run: Action;
  /** Adds the variants with 200% text. */
  hasLargeText?: boolean;
  /** Repeats `run` for each variant, for a state that ends by itself, such as a toast. */
  isTransient?: boolean;
  /** Matches the console messages that the step causes on purpose. */
  expectedLog?: RegExp;
}

/** One visit to a fresh install, which starts at Welcome. */
export interface Flow {
  name: string;
  locale?: string;
  setUp?: Action;
  steps: Step[];
}
