import type { Tone } from '@/constants/colors';
import type { DisplayStatus } from '@/core/displayStatus';
import type { AdCreative, BidType, BudgetHolder, EntityType, ReviewStatus } from '@/core/entities';
import type { Formatters } from '@/core/formatters';

export const STATUS_CHIPS: Record<DisplayStatus, { label: string; tone: Tone }> = {
  RUNNING: { label: 'Running', tone: 'success' },
  PAUSED: { label: 'Paused', tone: 'neutral' },
  PARENT_PAUSED: { label: 'On, not running', tone: 'neutral' },
  STARTING: { label: 'Starting', tone: 'accent' },
  SCHEDULED: { label: 'Scheduled', tone: 'accent' },
  IN_REVIEW: { label: 'In review', tone: 'accent' },
  COMPLETED: { label: 'Ended', tone: 'neutral' },
  NOT_DELIVERING: { label: 'Not delivering', tone: 'warning' },
  HELD_BILLING: { label: 'Held: billing', tone: 'danger' },
  HELD_VERIFICATION: { label: 'Held: verification', tone: 'danger' },
  REJECTED: { label: 'Rejected', tone: 'danger' },
  UNKNOWN: { label: 'Status unknown', tone: 'neutral' },
};

export const ENTITY_TYPE_LABELS: Record<EntityType, string> = { campaign: 'Campaign', adGroup: 'Ad group', ad: 'Ad' };

export const REVIEW_STATUS_LABELS: Record<ReviewStatus, string> = {
  PENDING: 'In review',
  APPROVED: 'Approved',
  REJECTED: 'Rejected',
};

export const AD_FORMAT_LABELS: Record<AdCreative['format'], string | null> = {
  IMAGE: 'Image ad',
  VIDEO: 'Video ad',
  CAROUSEL: 'Carousel ad',
  TEXT: 'Text ad',
  UNKNOWN: null,
};

const OBJECTIVE_LABELS = new Map([
  ['CLICKS', 'Traffic'],
  ['IMPRESSIONS', 'Awareness and reach'],
  ['VIDEO_VIEWABLE_IMPRESSIONS', 'Video views'],
]);

const BID_UNITS: Record<BidType, string> = {
  CPC: ' per click',
  CPM: ' per 1,000 impressions',
  CPV: ' per view',
  UNKNOWN: '',
};

const ACRONYMS = /\b(url|id|cpc|cpm|cpv|cta|utm)\b/g;

/** Converts one of Reddit's codes or field names, such as `LEAD_GENERATION`, to sentence case. */
export function humanizeCode(code: string): string {
  const words = code
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .replace(/[_.\s]+/g, ' ')
    .trim()
    .toLowerCase()
    .replace(ACRONYMS, (acronym) => acronym.toUpperCase());
  return words.charAt(0).toUpperCase() + words.slice(1);
}

export function describeObjective(objective: string): string {
  return OBJECTIVE_LABELS.get(objective) ?? humanizeCode(objective);
}

export function describeBid({ bidMicro, bidType }: BudgetHolder, formatters: Formatters): string | null {
  return bidMicro === null ? null : `Bid ${formatters.formatMoney(bidMicro)}${BID_UNITS[bidType]}`;
}

export function joinDetails(details: readonly (string | null)[]): string {
  return details.filter(Boolean).join(' · ');
}
