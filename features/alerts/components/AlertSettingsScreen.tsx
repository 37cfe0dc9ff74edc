import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ErrorState } from '@/components/ErrorState';
import { PageTitle } from '@/components/PageTitle';
import { RowGroup } from '@/components/RowGroup';
import { DetailHeader } from '@/components/screen/headers';
import { ScrollScreen } from '@/components/screen/ScrollScreen';
import { SkeletonGroup, SkeletonRow } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { CARD_GAP } from '@/constants/spacing';
import { useRuntime } from '@/contexts/ServicesContext';
import { useToast } from '@/contexts/ToastContext';
import type { Formatters } from '@/core/formatters';
import type { AlertSettings } from '@/core/services/alerts';
import { useAlertSettings } from '@/hooks/useAlertSettings';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsPro, useIsSample } from '@/hooks/useSession';
import type { LastCheck } from '@/lib/alerts/checkState';
import { reportFailure } from '@/lib/runtime/runtime';

import { requestAlertPermission } from '../api/alertStatus';
import { useAlertStatus } from '../hooks/useAlertStatus';
import { AlertKindList } from './AlertKindList';
import { AlertNotice } from './AlertNotice';
import { SampleAlertButton } from './SampleAlertButton';

const TIMING_NOTE = 'Your phone decides how often checks run, so alerts can be late.';

function describeLastCheck(lastCheck: LastCheck | null, formatters: Formatters): string {
  if (!lastCheck) return 'Not checked yet.';
  const { checkedAtMs, checkedCount, accountCount } = lastCheck;
  const coverage = `${formatters.formatCount(checkedCount)} of ${formatters.formatCountedNoun(accountCount, 'account')}`;
  return `Last checked ${formatters.formatLastUpdated(checkedAtMs)}, ${coverage}.`;
}

function AlertSettingsSkeleton(): ReactElement {
  return (
    <SkeletonGroup label="Loading alert settings" style={{ gap: CARD_GAP }}>
      {[0, 1, 2].map((index) => (
        <RowGroup key={index}>
          <SkeletonRow />
          <SkeletonRow />
        </RowGroup>
      ))}
    </SkeletonGroup>
  );
}

function AlertSettingsContent(): ReactElement {
  const runtime = useRuntime();
  const isPro = useIsPro();
  const isSample = useIsSample();
  const formatters = useFormatters();
  const { showToast } = useToast();
  const { settings, isLoaded, updateSettings } = useAlertSettings();
  const { data: status, error, refetch } = useAlertStatus();
  if (error) return <ErrorState title="Couldn’t load alert settings" error={error} onRetry={refetch} />;
  if (!isLoaded || !status) return <AlertSettingsSkeleton />;

  const { permissionStatus, lastCheck } = status;
  const openPaywall = (): void => router.navigate('/paywall');

  async function saveChanges(changes: Partial<AlertSettings>): Promise<void> {
    await updateSettings(changes).catch((saveError: unknown) => {
      showToast('Couldn’t save that on this phone. Try again.', 'error');
      throw saveError;
    });
    if (permissionStatus === 'undetermined' && Object.values(changes).includes(true))
      await requestAlertPermission(runtime);
  }

  return (
    <>
      {!isPro && (
        <AlertNotice icon="lock" tone="accent" title="Alerts need Pro" actionLabel="See plans" onPress={openPaywall} />
      )}
      {isPro && permissionStatus === 'undetermined' && (
        <AlertNotice
          icon="bell"
          tone="warning"
          title="Alerts need your permission"
          actionLabel="Allow notifications"
          onPress={() => void reportFailure(runtime, requestAlertPermission(runtime))}
        />
      )}
      {isPro && permissionStatus === 'denied' && (
        <AlertNotice
          icon="bell-off"
          tone="warning"
          title="Notifications are off"
          actionLabel="Open system settings"
          onPress={() => void reportFailure(runtime, runtime.services.alerts.openSystemSettings())}
        />
      )}
      <AlertKindList
        settings={settings}
        isLocked={!isPro}
        onChange={(changes) => (isPro ? void reportFailure(runtime, saveChanges(changes)) : openPaywall())}
      />
      {isPro && isSample && <SampleAlertButton />}
      <Text variant="secondary" color="textSecondary">
        {isPro && !isSample
          ? describeLastCheck(lastCheck, formatters)
          : 'With Pro, Pacelight checks every connected account in the background.'}{' '}
        {TIMING_NOTE}
      </Text>
    </>
  );
}

export function AlertSettingsScreen(): ReactElement {
  return (
    <ScrollScreen header={<DetailHeader backLabel="Settings" />}>
      <PageTitle title="Alerts" />
      <AlertSettingsContent />
    </ScrollScreen>
  );
}
