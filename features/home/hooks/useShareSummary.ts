import { useSelectedAccount } from '@/contexts/SelectedAccountContext';
import { useServices } from '@/contexts/ServicesContext';
import { useToast } from '@/contexts/ToastContext';
import type { Loadable } from '@/core/loadable';
import type { DailyPoint } from '@/core/trend';
import { buildTextSummary } from '@/features/home/core/textSummary';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsSample } from '@/hooks/useSession';

export function useShareSummary(dailyTotals: Loadable<DailyPoint[]>): () => void {
  const { shareSheet } = useServices();
  const account = useSelectedAccount();
  const formatters = useFormatters();
  const isSample = useIsSample();
  const { showToast } = useToast();

  return () => {
    if (dailyTotals.status !== 'ready') return;
    shareSheet
      .shareText(buildTextSummary({ account, dailyTotals, isSample }, formatters))
      .catch(() => showToast('Couldn’t share the summary. Try again.', 'error'));
  };
}
