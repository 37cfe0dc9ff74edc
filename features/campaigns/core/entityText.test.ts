import { FORMATTERS } from '@/test/campaigns/reportFixtures';
import { buildAdGroup } from '@/test/helpers/entityFixtures';

import { describeBid, describeObjective } from './entityText';

test.each([
  ['CLICKS', 'Traffic'],
  ['VIDEO_VIEWABLE_IMPRESSIONS', 'Video views'],
  ['LEAD_GENERATION', 'Lead generation'],
  ['STORE_VISITS', 'Store visits'],
])('describes the objective %s as %s', (objective, expectedText) => {
  expect(describeObjective(objective)).toBe(expectedText);
});

test.each([
  ['CPC', 'Bid $4.50 per click'],
  ['CPM', 'Bid $4.50 per 1,000 impressions'],
  ['UNKNOWN', 'Bid $4.50'],
] as const)('describes a %s bid as %s', (bidType, expectedText) => {
  expect(describeBid(buildAdGroup({ bidMicro: 4.5e6, bidType }), FORMATTERS)).toBe(expectedText);
});
