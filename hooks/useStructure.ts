import { useSelectedAccount } from '@/contexts/SelectedAccountContext';
import { useAppState, useRuntime } from '@/contexts/ServicesContext';
import type { AccountStructure } from '@/core/entities';
import type { Loadable } from '@/core/loadable';
import { mapLoadable } from '@/core/loadable';
import type { PendingChanges } from '@/core/structure';
import { applyPendingStructureChanges } from '@/core/structure';
import { createStructureQuery } from '@/lib/queries/entityQueries';

import { useLoadable } from './useLoadable';

export function usePendingChanges(): PendingChanges | undefined {
  const account = useSelectedAccount();
  return useAppState((state) => state.pendingChangesByAccountId[account.id]);
}

/** Returns the selected account's entities with the pending changes. An unchanged entity keeps its identity. */
export function useStructure(): Loadable<AccountStructure> {
  const structure = useLoadable(createStructureQuery(useRuntime(), useSelectedAccount()));
  const pendingChanges = usePendingChanges();
  return mapLoadable(structure, (value) => applyPendingStructureChanges(value, pendingChanges));
}
