import { useSelectedAccount } from '@/contexts/SelectedAccountContext';
import { useRuntime } from '@/contexts/ServicesContext';
import type { Ad, AdCreative } from '@/core/entities';
import type { Loadable } from '@/core/loadable';
import { useLoadable } from '@/hooks/useLoadable';
import { createCreativeQuery } from '@/lib/queries/entityQueries';

export function useCreative({ postId }: Ad): Loadable<AdCreative | null> {
  return useLoadable(createCreativeQuery(useRuntime(), useSelectedAccount(), postId));
}
