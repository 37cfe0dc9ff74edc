import { createFormatters } from '@/core/formatters';
import type { Metrics } from '@/core/metrics';
import { sumAccountMetrics, ZERO_METRICS } from '@/core/metrics';
import type { CampaignReportSource } from '@/features/campaigns/core/campaignReport';
import { createCampaignReport } from '@/features/campaigns/core/campaignReport';
import { ACCOUNT, buildCampaign } from '@/test/helpers/entityFixtures';
import { createTestClock } from '@/test/helpers/testClock';

export const FORMATTERS = createFormatters({
  currency: 'USD',
  timeZone: 'UTC',
  locale: 'en-US',
  clock: createTestClock('2026-06-17T14:30:00Z'),
});

interface CampaignFixture extends Partial<Metrics> {
  name: string;
  state?: 'paused' | 'archived';
}

export function buildReport(fixtures: CampaignFixture[], source: Partial<CampaignReportSource> = {}) {
  const rows = fixtures.map((fixture, index) => ({ ...ZERO_METRICS, ...fixture, campaignId: `c${index + 1}` }));
  return createCampaignReport({
    account: { ...ACCOUNT, timeZone: 'America/New_York' },
    isSample: false,
    window: { firstDate: '2026-06-11', lastDate: '2026-06-17' },
    campaigns: rows
      .filter(({ state }) => state !== 'archived')
      .map(({ campaignId, name, state }) =>
        buildCampaign({ id: campaignId, name, configuredStatus: state === 'paused' ? 'PAUSED' : 'ACTIVE' }),
      ),
    metrics: sumAccountMetrics(rows),
    filter: 'ALL',
    searchText: '',
    sortOrder: 'SPEND',
    locale: 'en-US',
    nowMs: 0,
    ...source,
  });
}
