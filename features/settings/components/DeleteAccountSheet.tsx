import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useState } from 'react';

import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { NotFoundScreen } from '@/components/screen/NotFoundScreen';
import { Text } from '@/components/Text';
import { useRuntime } from '@/contexts/ServicesContext';
import { useToast } from '@/contexts/ToastContext';
import { useIsSample } from '@/hooks/useSession';
import { useOpenUrl } from '@/hooks/useOpenUrl';
import { disconnectLogin } from '@/lib/session/endSession';
import { ensureBackendUser } from '@/lib/session/syncEntitlement';

export function DeleteAccountSheet(): ReactElement {
  const runtime = useRuntime();
  const { backend, billing } = runtime.services;
  const openUrl = useOpenUrl();
  const { showToast } = useToast();
  const [isOpen, setIsOpen] = useState(true);
  const deletion = useMutation({
    async mutationFn() {
      await ensureBackendUser(runtime);
      await backend.deleteAccount();
      await disconnectLogin(runtime);
      showToast('Your Pacelight account was deleted', 'success');
    },
  });
  const closeSheet = (): void => setIsOpen(deletion.isPending);

  if (useIsSample()) return <NotFoundScreen />;
  return (
    <BottomSheet
      title="Delete your Pacelight account?"
      isOpen={isOpen}
      onRequestClose={closeSheet}
      footer={
        <>
          <Button label="Delete account" variant="danger" isLoading={deletion.isPending} onPress={deletion.mutate} />
          <Button label="Cancel" variant="secondary" isDisabled={deletion.isPending} onPress={closeSheet} />
        </>
      }
    >
      {deletion.isError && (
        <Notice
          isAlert
          tone="danger"
          icon="alert-circle"
          title="Couldn’t delete your account"
          message="Check your connection and try again."
        />
      )}
      <Text>
        This removes your plan and alert settings from our server, and disconnects this phone. Your Reddit account and
        ads don’t change.
      </Text>
      <Notice
        tone="warning"
        icon="credit-card"
        title="Your store subscription continues"
        message="If you pay for Pro, cancel it in the store to stop being charged."
        action={{
          label: 'Manage subscription',
          icon: 'external-link',
          onPress: () => openUrl(billing.managementUrl),
        }}
      />
    </BottomSheet>
  );
}
