import type { Formatters } from '@/core/formatters';
import { sumMetrics } from '@/core/metrics';

import type { CampaignReport } from './campaignReport';
import { getReportTitle } from './campaignReport';
import { describeSpendAndClicks, METRICS } from './metricText';
import { formatWindow } from './rangeText';

const NAMED_CAMPAIGN_COUNT = 5;

/** Lists the campaigns with the most spend and sums the others, so that the lines add up to the total. */
function listCampaignLines({ rows }: CampaignReport, formatters: Formatters): string[] {
  const spendingRows = rows.filter((row) => row.metrics.spendMicro > 0);
  const campaignRows = spendingRows
    .filter((row) => row.id !== null)
    .sort((first, second) => second.metrics.spendMicro - first.metrics.spendMicro);
  const otherMetrics = campaignRows.slice(NAMED_CAMPAIGN_COUNT).map((row) => row.metrics);
  const otherRow = {
    name: formatters.formatCountedNoun(otherMetrics.length, 'other campaign'),
    metrics: sumMetrics(otherMetrics),
  };
  return [
    ...campaignRows.slice(0, NAMED_CAMPAIGN_COUNT),
    ...(otherMetrics.length > 0 ? [otherRow] : []),
    ...spendingRows.filter((row) => row.id === null),
  ].map(({ name, metrics }) => `• ${name}: ${describeSpendAndClicks(metrics, formatters)}`);
}

export function formatCampaignSummary(report: CampaignReport, formatters: Formatters): string {
  const { account, window, scope, total } = report;
  const headingLines = [
    `${getReportTitle(report)} on Reddit Ads`,
    `${formatWindow(window, formatters)}, ${window.lastDate.slice(0, 4)} (${account.timeZone}, ${account.currency})`,
    ...(scope === null ? [] : [scope]),
  ];
  const totalLines = Object.values(METRICS).map(
    ({ label, formatValue }) => `${label}: ${formatValue(total, formatters)}`,
  );
  return [headingLines, totalLines, listCampaignLines(report, formatters)]
    .filter((lines) => lines.length > 0)
    .map((lines) => lines.join('\n'))
    .join('\n\n');
}
