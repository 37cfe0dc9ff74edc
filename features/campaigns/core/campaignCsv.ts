import { unparse } from 'papaparse';

import { MICRO_PER_UNIT } from '@/core/currency';
import { getCostPerConversionMicro, getCpcMicro, getCtrPct } from '@/core/metrics';

import type { CampaignReport, CampaignReportRow } from './campaignReport';
import { getReportTitle } from './campaignReport';

/** Without it, Excel reads the file in a legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';
/** A spreadsheet evaluates a cell that starts with one of these, also after white space. */
const FORMULA_PATTERN = /^(\s*[=+\-@]|[\t\r])/;

/** Returns every micro-unit, with a decimal point in all locales and at least two decimals. */
function formatExactAmount(amountMicro: number | null): string | null {
  return amountMicro === null ? null : (Math.round(amountMicro) / MICRO_PER_UNIT).toFixed(6).replace(/0{1,4}$/, '');
}

const COLUMNS: Record<string, (row: CampaignReportRow, report: CampaignReport) => string | number | null> = {
  Campaign: (row) => row.name,
  Status: (row) => row.status,
  Spend: (row) => formatExactAmount(row.metrics.spendMicro),
  Impressions: (row) => row.metrics.impressions,
  Clicks: (row) => row.metrics.clicks,
  'CTR (%)': (row) => getCtrPct(row.metrics)?.toFixed(4) ?? null,
  CPC: (row) => formatExactAmount(getCpcMicro(row.metrics)),
  Conversions: (row) => row.metrics.conversions,
  'Cost per conversion': (row) => formatExactAmount(getCostPerConversionMicro(row.metrics)),
  Currency: (_, report) => report.account.currency,
  'Start date': (_, report) => report.window.firstDate,
  'End date': (_, report) => report.window.lastDate,
  'Time zone': (_, report) => report.account.timeZone,
  Account: (_, report) => getReportTitle(report),
  Scope: (_, report) => report.scope ?? 'All campaigns',
  'Campaign ID': (row) => row.id,
};

/** Returns one header and one record per row. There is no total row, so that a column sums to the report's total. */
export function formatCampaignCsv(report: CampaignReport): string {
  const data = report.rows.map((row) => Object.values(COLUMNS).map((getCell) => getCell(row, report)));
  return BYTE_ORDER_MARK + unparse({ fields: Object.keys(COLUMNS), data }, { escapeFormulae: FORMULA_PATTERN });
}

export function getCsvFileName({ isSample, window: { firstDate, lastDate } }: CampaignReport): string {
  const dates = firstDate === lastDate ? firstDate : `${firstDate}-to-${lastDate}`;
  return `${isSample ? 'Sample-' : ''}campaigns-${dates}.csv`;
}
