import { useRuntime, useServices } from '@/contexts/ServicesContext';
import { useToast } from '@/contexts/ToastContext';
import { runInForeground } from '@/core/runInForeground';
import { useHaptics } from '@/hooks/useHaptics';
import type { WriteOutcome, WriteRequest } from '@/lib/queries/sendWrite';
import { submitWrite } from '@/lib/queries/submitWrite';

import { describeAppliedWrite, describeFailedWrite } from '../core/writeMessages';

/** Returns a function that shows the toast and plays the haptic of an outcome, also after the caller has unmounted. */
export function useWriteFeedback(): (request: WriteRequest, outcome: WriteOutcome) => void {
  const { appLifecycle } = useServices();
  const { showToast } = useToast();
  const haptics = useHaptics();

  return (request, outcome) => {
    if (outcome.kind === 'discarded') return;
    // A toast that appears in the background would expire before the user returns.
    runInForeground(appLifecycle, () => {
      if (outcome.kind === 'applied') {
        haptics.playSuccess();
        showToast(describeAppliedWrite(request), 'success');
      } else {
        haptics.playError();
        showToast(describeFailedWrite(request, outcome), 'error');
      }
    });
  };
}

/** Returns a function that submits a write and tells the user its outcome. It never rejects. */
export function useEntityWrite(): (request: WriteRequest) => Promise<void> {
  const runtime = useRuntime();
  const showOutcome = useWriteFeedback();
  return async (request) => showOutcome(request, await submitWrite(runtime, request));
}
