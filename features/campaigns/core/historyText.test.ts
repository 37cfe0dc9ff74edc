import { FORMATTERS } from '@/test/campaigns/reportFixtures';

import { listHistoryItems } from './historyItems';
import { describeChange } from './historyText';

const ENTRY = {
  changedAtMs: 0,
  actorName: null,
  entity: null,
  entityName: null,
  fieldName: 'name',
  oldValue: null,
  newValue: null,
};

test.each([
  ['goal_value', '90000000', '1250500000', 'Budget', '$90.00', '$1,250.50'],
  ['BID_VALUE', '800000', '850000', 'Bid', '$0.80', '$0.85'],
  ['spend_cap', '500000000', null, 'Spend cap', '$500.00', 'None'],
  ['configured_status', 'ACTIVE', 'PAUSED', 'Status', 'On', 'Paused'],
  ['configured_status', 'PAUSED', 'ARCHIVED', 'Status', 'Paused', 'Archived'],
  ['name', 'ACTIVE', '[2026] SUMMER_SALE', 'Name', 'ACTIVE', '[2026] SUMMER_SALE'],
  ['bid_strategy', 'MANUAL_BIDDING', 'MAXIMIZE_VOLUME', 'Bid strategy', 'Manual bidding', 'Maximize volume'],
  ['click_url', '', 'https://example.com/a_b', 'Click URL', 'None', 'https://example.com/a_b'],
  ['allowComments', 'true', 'false', 'Allow comments', 'Yes', 'No'],
  ['frequency_cap', '30000', '50000', 'Frequency cap', '30000', '50000'],
  ['constructor', 'toString', 'valueOf', 'Constructor', 'toString', 'valueOf'],
])('describes %s from %j to %j', (fieldName, oldValue, newValue, title, from, to) => {
  expect(describeChange({ ...ENTRY, fieldName, oldValue, newValue }, FORMATTERS)).toMatchObject({
    title,
    values: { from, to },
  });
});

test('keeps an amount that cannot be in micro-units, instead of showing it as zero', () => {
  const entry = { ...ENTRY, fieldName: 'goal_value', oldValue: '100', newValue: '120.50' };
  expect(describeChange(entry, FORMATTERS).values).toEqual({ from: '100', to: '120.50' });
});

test('shows a timestamp as a date and time', () => {
  const newValue = new Date(2026, 6, 4, 9, 30).toISOString();
  expect(describeChange({ ...ENTRY, fieldName: 'end_time', newValue }, FORMATTERS).values?.to).toMatch(
    /^Jul 4, 2026, 9:30\sAM$/,
  );
});

test('omits structured values', () => {
  const entry = { ...ENTRY, fieldName: 'targeting', oldValue: '{"communities":[]}', newValue: '["coffee"]' };
  expect(describeChange(entry, FORMATTERS)).toEqual({ kind: 'other', title: 'Targeting', values: null });
});

test('groups entries by the date on the phone', () => {
  const entries = [new Date(2026, 5, 17, 9), new Date(2026, 5, 17, 0), new Date(2026, 5, 16, 23)].map((instant) => ({
    ...ENTRY,
    changedAtMs: instant.getTime(),
  }));
  expect(listHistoryItems(entries, FORMATTERS).map((item) => [item.heading, item.isLastOfDate])).toEqual([
    ['Jun 17, 2026', false],
    [null, true],
    ['Jun 16, 2026', true],
  ]);
});
