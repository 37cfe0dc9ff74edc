import { z } from 'zod/v3';

import { rejectionBaselineSchema } from '@/core/alertRules/rejections';
import { stopBaselineSchema } from '@/core/alertRules/stops';
import type { Database } from '@/core/services/platform';
import type { StoredValue } from '@/lib/database/storedValues';

const KEY_PREFIX = 'alertCheck:';

const baselineSchema = z.object({
  rejections: rejectionBaselineSchema,
  stops: stopBaselineSchema,
});

const lastCheckSchema = z.object({ checkedAtMs: z.number(), checkedCount: z.number(), accountCount: z.number() });

export type AlertBaseline = z.infer<typeof baselineSchema>;
export type LastCheck = z.infer<typeof lastCheckSchema>;

export function getStoredBaseline(accountId: string): StoredValue<AlertBaseline> {
  return { key: `${KEY_PREFIX}baseline:${accountId}`, scope: 'login', schema: baselineSchema };
}

/** Account ids, least recently attempted first. */
export const STORED_ATTEMPT_ORDER: StoredValue<string[]> = {
  key: `${KEY_PREFIX}attemptOrder`,
  scope: 'login',
  schema: z.array(z.string()),
};

/** The latest check that covered at least one account. */
export const STORED_LAST_CHECK: StoredValue<LastCheck> = {
  key: `${KEY_PREFIX}lastCheck`,
  scope: 'login',
  schema: lastCheckSchema,
};

/** Makes the next check a first check, which does not report what changed while alerts were inactive. */
export async function deleteCheckState(database: Database): Promise<void> {
  await database.runStatement('DELETE FROM stored_values WHERE key LIKE ?', [`${KEY_PREFIX}%`]);
}
