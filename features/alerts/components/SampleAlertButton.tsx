import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { useSelectedAccount } from '@/contexts/SelectedAccountContext';
import { useRuntime } from '@/contexts/ServicesContext';
import { useToast } from '@/contexts/ToastContext';
import type { PermissionStatus } from '@/core/services/alerts';
import { reportFailure } from '@/lib/runtime/runtime';

import { postSampleAlert } from '../api/postSampleAlert';

export function SampleAlertButton({
  requestPermission,
}: {
  requestPermission: () => Promise<PermissionStatus>;
}): ReactElement {
  const runtime = useRuntime();
  const account = useSelectedAccount();
  const { showToast } = useToast();

  async function sendSampleAlert(): Promise<void> {
    if ((await requestPermission()) !== 'granted') showToast('Allow notifications to see the sample alert.', 'info');
    else if (await postSampleAlert(runtime, account)) showToast('Sample alert sent', 'success');
    else showToast('Turn on a campaign with a daily budget first, or switch accounts.', 'info');
  }

  return (
    <Button
      label="Send a sample alert"
      variant="secondary"
      icon="bell"
      onPress={() => void reportFailure(runtime, sendSampleAlert())}
    />
  );
}
