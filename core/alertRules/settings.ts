import { z } from 'zod/v3';

import { NEARLY_SPENT_THRESHOLD_PCT } from '../budget';
import type { AlertSettings } from '../services/alerts';

export const ALERT_TOGGLES = ['budgetEnabled', 'jumpEnabled', 'rejectedEnabled', 'stoppedEnabled'] as const;
export type AlertToggle = (typeof ALERT_TOGGLES)[number];

export const alertSettingsSchema = z.object({
  budgetEnabled: z.boolean(),
  rejectedEnabled: z.boolean(),
  stoppedEnabled: z.boolean(),
  jumpEnabled: z.boolean(),
  budgetThresholdPct: z.number().int().min(50).max(100),
  jumpThresholdPct: z.number().int().min(10).max(500),
}) satisfies z.ZodType<AlertSettings>;

export const DEFAULT_ALERT_SETTINGS: AlertSettings = {
  budgetEnabled: true,
  rejectedEnabled: true,
  stoppedEnabled: true,
  jumpEnabled: true,
  budgetThresholdPct: NEARLY_SPENT_THRESHOLD_PCT,
  jumpThresholdPct: 50,
};
