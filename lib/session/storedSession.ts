import { z } from 'zod/v3';

import type { AdAccount } from '@/core/entities';
import type { Preferences } from '@/core/preferences';
import { preferencesSchema } from '@/core/preferences';
import type { StoredValue } from '@/lib/database/storedValues';

export const STORED_PREFERENCES: StoredValue<Preferences> = {
  key: 'preferences',
  scope: 'device',
  schema: preferencesSchema,
};

/** The keychain survives an uninstall, so its tokens count only while the database holds this marker. */
export const STORED_LOGIN_MARKER: StoredValue<true> = { key: 'isConnected', scope: 'login', schema: z.literal(true) };

export const STORED_SELECTED_ACCOUNT: StoredValue<AdAccount> = {
  key: 'selectedAccount',
  scope: 'login',
  schema: z.object({
    id: z.string(),
    businessId: z.string(),
    name: z.string(),
    currency: z.string(),
    timeZone: z.string(),
    restriction: z.enum(['HELD_VERIFICATION', 'SUSPENDED']).nullable(),
  }),
};
