import { getConfiguredStatus, getEffectiveStatus, getReviewStatus } from './entityStatus';

test.each([
  ['CAMPAIGN_PAUSED', ['PENDING_BILLING_INFO'], 'PAUSED'],
  ['COMPLETED', ['NO_ACTIVE_CHILDREN'], 'COMPLETED'],
  ['ACTIVE', ['NO_ACTIVE_CHILDREN', 'PENDING_BILLING_INFO'], 'HELD_BILLING'],
  ['REJECTED', ['PENDING_BILLING_INFO'], 'REJECTED'],
  ['PROCESSING', null, 'IN_REVIEW'],
  ['MISSING_PERMISSIONS', null, 'NOT_DELIVERING'],
  ['FUTURE_VALUE', [], 'UNKNOWN'],
])('effective_status %s with delivery_status %j is %s', (effective_status, delivery_status, expectedStatus) => {
  expect(getEffectiveStatus({ effective_status, delivery_status })).toBe(expectedStatus);
});

test.each([
  ['ACTIVE', 'ACTIVE'],
  [null, 'ACTIVE'],
  ['AD_GROUP_PAUSED', 'PAUSED'],
])('a null configured_status with effective_status %s is %s', (effective_status, expectedStatus) => {
  expect(getConfiguredStatus({ configured_status: null, effective_status })).toBe(expectedStatus);
});

test.each([
  ['REJECTED', [], null, 'REJECTED'],
  ['PAUSED', ['REJECTED'], null, 'REJECTED'],
  ['CAMPAIGN_PAUSED', [], 'ALCOHOL', 'REJECTED'],
  ['PAUSED', ['PENDING_REVIEW'], 'ALCOHOL', 'PENDING'],
  ['PENDING_APPROVAL', [], 'ALCOHOL', 'PENDING'],
  ['ACTIVE', [], 'ALCOHOL', 'APPROVED'],
  ['PAUSED', [], null, 'APPROVED'],
])(
  'an ad with effective_status %s, delivery_status %j and reason %s is %s',
  (effective_status, delivery_status, reason, expectedStatus) => {
    expect(getReviewStatus({ effective_status, delivery_status }, reason)).toBe(expectedStatus);
  },
);
