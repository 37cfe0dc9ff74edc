import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { useRuntime } from '@/contexts/ServicesContext';
import { useIsSample } from '@/hooks/useSession';
import { disconnectLogin, exitSampleMode } from '@/lib/session/endSession';

export function SessionActions(): ReactElement {
  const runtime = useRuntime();

  if (useIsSample()) {
    return (
      <RowGroup>
        <ListRow
          icon="log-out"
          title="Exit sample mode"
          accessoryIcon={null}
          onPress={() => exitSampleMode(runtime, { shouldSignIn: false })}
        />
      </RowGroup>
    );
  }
  return (
    <RowGroup>
      <ListRow
        icon="log-out"
        tone="danger"
        title="Disconnect"
        titleColor="danger"
        accessoryIcon={null}
        onPress={() => disconnectLogin(runtime)}
      />
      <ListRow
        icon="trash-2"
        tone="neutral"
        title="Delete account"
        onPress={() => router.navigate('/delete-account')}
      />
    </RowGroup>
  );
}
