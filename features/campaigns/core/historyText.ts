import type { HistoryEntry } from '@/core/adsApi';
import type { Formatters } from '@/core/formatters';

import { humanizeCode } from './entityText';

export interface ChangeDescription {
  kind: 'paused' | 'turnedOn' | 'amount' | 'other';
  title: string;
  /** Null when the values are identical, or are structured data that would not read as text. */
  values: { from: string; to: string } | null;
}

const AMOUNT_FIELD_LABELS = new Map([
  ['goal_value', 'Budget'],
  ['bid_value', 'Bid'],
  ['spend_cap', 'Spend cap'],
]);

const STATUS_FIELDS = ['configured_status', 'effective_status', 'status'];

const VALUE_LABELS = new Map([
  ['ACTIVE', 'On'],
  ['PAUSED', 'Paused'],
  ['true', 'Yes'],
  ['false', 'No'],
]);

/** Reddit does not confirm that amounts are micro-units. Below a cent they cannot be, and keep Reddit's text. */
const MICRO_AMOUNT_PATTERN = /^(0|[1-9]\d{4,})(\.0+)?$/;
const TIMESTAMP_PATTERN = /^\d{4}-\d{2}-\d{2}T\d{2}:\d{2}/;
const CODE_PATTERN = /^[A-Z][A-Z\d_]{3,}$/;
const JSON_PATTERN = /^\s*(\{|\[\s*[{["\d\]])/;

function formatValue(value: string | null, fieldName: string, formatters: Formatters): string {
  if (value === null || value === '' || value === 'null') return 'None';
  if (fieldName === 'name') return value;
  if (AMOUNT_FIELD_LABELS.has(fieldName) && MICRO_AMOUNT_PATTERN.test(value)) {
    return formatters.formatMoney(Number(value));
  }
  const instantMs = TIMESTAMP_PATTERN.test(value) ? Date.parse(value) : NaN;
  if (!Number.isNaN(instantMs)) {
    return `${formatters.formatFullDate(instantMs)}, ${formatters.formatTimeOfDay(instantMs)}`;
  }
  return VALUE_LABELS.get(value) ?? (CODE_PATTERN.test(value) ? humanizeCode(value) : value);
}

function describeValues(entry: HistoryEntry, fieldName: string, formatters: Formatters): ChangeDescription['values'] {
  const { oldValue, newValue } = entry;
  const isStructured = fieldName !== 'name' && [oldValue, newValue].some((value) => JSON_PATTERN.test(value ?? ''));
  if (isStructured || oldValue === newValue) return null;
  return { from: formatValue(oldValue, fieldName, formatters), to: formatValue(newValue, fieldName, formatters) };
}

export function describeChange(entry: HistoryEntry, formatters: Formatters): ChangeDescription {
  const fieldName = entry.fieldName.toLowerCase();
  const values = describeValues(entry, fieldName, formatters);
  const amountLabel = AMOUNT_FIELD_LABELS.get(fieldName);
  if (amountLabel) return { kind: 'amount', title: amountLabel, values };
  if (!STATUS_FIELDS.includes(fieldName)) return { kind: 'other', title: humanizeCode(entry.fieldName), values };
  if (entry.newValue === 'PAUSED') return { kind: 'paused', title: 'Status', values };
  return { kind: entry.newValue === 'ACTIVE' ? 'turnedOn' : 'other', title: 'Status', values };
}
