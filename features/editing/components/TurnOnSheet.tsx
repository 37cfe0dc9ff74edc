import { useRef, useState, type ReactElement } from 'react';

import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { IconTile } from '@/components/IconTile';
import { Notice } from '@/components/Notice';
import { OfflineNotice } from '@/components/OfflineNotice';
import { Text } from '@/components/Text';
import { useSelectedAccount } from '@/contexts/SelectedAccountContext';
import { useServices } from '@/contexts/ServicesContext';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsOffline } from '@/hooks/useSession';

import { describeDeliveryBlocker, listBudgetRows } from '../core/turnOnSummary';
import { useEntityWrite } from '../hooks/useEntityWrite';
import { EntitySheet, type LoadedSheetProps } from './EntitySheet';
import { SummaryTable } from './SummaryTable';

const TITLE = 'Turn on';

function TurnOnConfirmation({ detail, isOpen, onClose }: LoadedSheetProps): ReactElement {
  const { entity } = detail;
  const account = useSelectedAccount();
  const formatters = useFormatters();
  const isOffline = useIsOffline();
  const writeEntity = useEntityWrite();
  const nowMs = useServices().clock.getCurrentTime().getTime();
  const [isConfirmed, setIsConfirmed] = useState(false);
  // Two taps can arrive before `isConfirmed` renders.
  const isConfirmedRef = useRef(false);

  function confirmTurnOn(): void {
    if (isConfirmedRef.current || !isOpen) return;
    isConfirmedRef.current = true;
    setIsConfirmed(true);
    onClose();
    void writeEntity({ entity, changes: { configuredStatus: 'ACTIVE' } });
  }

  if (entity.configuredStatus === 'ACTIVE' && !isConfirmed) {
    return (
      <BottomSheet title={TITLE} isOpen={isOpen} onRequestClose={onClose}>
        <EmptyState icon="check" tone="success" title="Already on" message={`${entity.name} is switched on.`} />
      </BottomSheet>
    );
  }

  const blocker = describeDeliveryBlocker(detail, nowMs);
  return (
    <BottomSheet
      title={TITLE}
      header={<IconTile icon="play" tone="success" />}
      isOpen={isOpen}
      onRequestClose={onClose}
      footer={
        <>
          <Button label="Confirm" isDisabled={isOffline} onPress={confirmTurnOn} />
          <Button label="Cancel" variant="secondary" onPress={onClose} />
        </>
      }
    >
      <Text role="heading" variant="sheetTitle">
        {`This will start spending.\nTurn on ${entity.name}?`}
      </Text>
      <OfflineNotice message="Go online to make this change." />
      {blocker && <Notice tone="warning" icon="pause-circle" title="It won’t run yet" message={blocker} />}
      <SummaryTable rows={[{ label: 'Account', value: account.name }, ...listBudgetRows(detail, nowMs, formatters)]} />
    </BottomSheet>
  );
}

export function TurnOnSheet(): ReactElement {
  return <EntitySheet title={TITLE} LoadedSheet={TurnOnConfirmation} />;
}
