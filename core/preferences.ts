import { z } from 'zod/v3';

import { DATE_RANGES } from './dates';

/** Each field has its own default, so that one unreadable or new field does not reset the others. */
export const preferencesSchema = z.object({
  crashReportsEnabled: z.boolean().catch(true),
  sampleMode: z.boolean().catch(false),
  lastRange: z.enum(DATE_RANGES).catch('TODAY'),
  lastFilter: z.enum(['ON', 'OFF', 'ALL']).catch('ALL'),
  lastSort: z.enum(['SPEND', 'CLICKS', 'CTR', 'COST_PER_CONVERSION', 'NAME']).catch('SPEND'),
  /** True from a refused token until the next sign-in, so that Welcome explains it after a restart too. */
  needsReconnect: z.boolean().catch(false),
});

export type Preferences = z.infer<typeof preferencesSchema>;

export const DEFAULT_PREFERENCES: Preferences = preferencesSchema.parse({});
