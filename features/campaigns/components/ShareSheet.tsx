import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { BottomSheet } from '@/components/BottomSheet';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { RowGroup } from '@/components/RowGroup';
import { useServices } from '@/contexts/ServicesContext';
import { useFormatters } from '@/hooks/useFormatters';

import { formatCampaignCsv, getCsvFileName } from '../core/campaignCsv';
import { formatCampaignSummary } from '../core/campaignSummary';
import { joinDetails } from '../core/entityText';
import { formatWindow } from '../core/rangeText';
import { useCampaignReport } from '../hooks/useCampaignReport';

export function ShareSheet(): ReactElement {
  const { search } = useLocalSearchParams();
  const { shareSheet } = useServices();
  const formatters = useFormatters();
  const report = useCampaignReport(typeof search === 'string' ? search : '');
  const [status, setStatus] = useState<'idle' | 'sharing' | 'failed' | 'closed'>('idle');
  const isDisabled = report === null || status === 'sharing';

  // iOS presents the system's sheet from this one, so this one closes only afterwards.
  function shareReport(format: 'text' | 'csv'): void {
    if (!report) return;
    setStatus('sharing');
    const sharing =
      format === 'text'
        ? shareSheet.shareText(formatCampaignSummary(report, formatters))
        : shareSheet.shareCsv(getCsvFileName(report), formatCampaignCsv(report));
    sharing.then(
      () => setStatus('closed'),
      () => setStatus('failed'),
    );
  }

  return (
    <BottomSheet
      title="Share campaigns"
      subtitle={
        report
          ? joinDetails([formatWindow(report.window, formatters), report.scope ?? 'All campaigns'])
          : 'The figures haven’t loaded yet'
      }
      isOpen={status !== 'closed'}
      onRequestClose={() => setStatus('closed')}
    >
      {status === 'failed' && (
        <Notice
          isAlert
          tone="danger"
          icon="alert-circle"
          title="Couldn’t share"
          message="Nothing was sent. Try again."
        />
      )}
      <RowGroup>
        <ListRow
          icon="message-square"
          title="Text summary"
          subtitle="Totals and top campaigns"
          isDisabled={isDisabled}
          onPress={() => shareReport('text')}
        />
        <ListRow
          icon="file-text"
          title="CSV file"
          subtitle="One row for each campaign"
          isDisabled={isDisabled}
          onPress={() => shareReport('csv')}
        />
      </RowGroup>
    </BottomSheet>
  );
}
