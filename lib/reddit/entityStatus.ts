import type { ConfiguredStatus, EffectiveStatus, ReviewStatus } from '@/core/entities';

/** Reddit's status fields. Each is an open enum. */
interface StatusFields {
  configured_status?: string | null;
  effective_status?: string | null;
  delivery_status?: (string | null)[] | null;
}

const PAUSED_CODES = ['PAUSED', 'CAMPAIGN_PAUSED', 'AD_GROUP_PAUSED'];
const REMOVED_CODES = ['ARCHIVED', 'DELETED'];
const IN_REVIEW_CODES = ['PENDING_APPROVAL', 'PENDING_REVIEW', 'PROCESSING'];

/** In order of precedence. Any other delivery status, such as limited learning, is not a fault. */
const PROBLEM_CODES: [EffectiveStatus, string[]][] = [
  ['REJECTED', ['REJECTED']],
  ['HELD_BILLING', ['PENDING_BILLING_INFO']],
  ['HELD_VERIFICATION', ['PENDING_ID_VERIFICATION']],
  ['IN_REVIEW', IN_REVIEW_CODES],
  ['NOT_DELIVERING', ['NO_ACTIVE_CHILDREN', 'INVALID_DATA_SOURCE', 'MISSING_PERMISSIONS']],
];

function hasStatusCode({ effective_status, delivery_status }: StatusFields, codes: string[]): boolean {
  return codes.some((code) => code === effective_status || delivery_status?.includes(code));
}

function isPaused({ effective_status }: StatusFields): boolean {
  return PAUSED_CODES.includes(effective_status ?? '');
}

export function isRemoved({ configured_status, effective_status }: StatusFields): boolean {
  return REMOVED_CODES.some((code) => code === configured_status || code === effective_status);
}

/** An unknown value is off only when the entity is known not to spend, so that a spending entity can be paused. */
export function getConfiguredStatus(fields: StatusFields): ConfiguredStatus {
  if (fields.configured_status === 'ACTIVE' || fields.configured_status === 'PAUSED') return fields.configured_status;
  return isPaused(fields) ? 'PAUSED' : 'ACTIVE';
}

export function getEffectiveStatus(fields: StatusFields): EffectiveStatus {
  if (isPaused(fields)) return 'PAUSED';
  if (fields.effective_status === 'COMPLETED') return 'COMPLETED';
  const problem = PROBLEM_CODES.find(([, codes]) => hasStatusCode(fields, codes));
  if (problem) return problem[0];
  return fields.effective_status === 'ACTIVE' ? 'ACTIVE' : 'UNKNOWN';
}

/** `rejectionReason` can outlast a rejection, so it counts only while a pause or an end hides the review status. */
export function getReviewStatus(fields: StatusFields, rejectionReason: string | null): ReviewStatus {
  if (hasStatusCode(fields, ['REJECTED'])) return 'REJECTED';
  if (hasStatusCode(fields, IN_REVIEW_CODES)) return 'PENDING';
  const isReviewStatusHidden = isPaused(fields) || fields.effective_status === 'COMPLETED';
  return isReviewStatusHidden && rejectionReason !== null ? 'REJECTED' : 'APPROVED';
}
