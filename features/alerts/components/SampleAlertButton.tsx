import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { useSelectedAccount } from '@/contexts/SelectedAccountContext';
import { useRuntime } from '@/contexts/ServicesContext';
import { useToast } from '@/contexts/ToastContext';
import { reportFailure } from '@/lib/runtime/runtime';

import { requestAlertPermission } from '../api/alertStatus';
import { postSampleAlert } from '../api/postSampleAlert';

export function SampleAlertButton(): ReactElement {
  const runtime = useRuntime();
  const account = useSelectedAccount();
  const { showToast } = useToast();

  async function sendSampleAlert(): Promise<void> {
    if ((await requestAlertPermission(runtime)) !== 'granted')
      showToast('Allow notifications to see the sample alert.', 'info');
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
