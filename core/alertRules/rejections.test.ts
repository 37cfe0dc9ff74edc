import { buildCheckedAccount } from '@/test/alerts/checkedAccount';
import { buildAd } from '@/test/helpers/entityFixtures';

import { advanceRejectionBaseline, findNewRejections } from './rejections';

const REJECTED = { flaggedAds: [buildAd({ reviewStatus: 'REJECTED' })] };
const REJECTED_AND_PAUSED = { flaggedAds: [buildAd({ reviewStatus: 'REJECTED', configuredStatus: 'PAUSED' })] };
const APPROVED = {};
const UNREADABLE = { unreadableCount: 1 };

function countAlertsPerCheck(states) {
  let baseline = null;
  return states.map((state) => {
    const checked = buildCheckedAccount(state);
    const alerts = baseline ? findNewRejections(checked, baseline) : [];
    baseline = advanceRejectionBaseline(checked.structure, baseline);
    return alerts.length;
  });
}

test.each([
  ['reports a new rejection once', [APPROVED, REJECTED, REJECTED], [0, 1, 0]],
  ['does not report a rejection of the first check', [REJECTED, REJECTED], [0, 0]],
  ['reports a second rejection after an approval', [REJECTED, APPROVED, REJECTED], [0, 0, 1]],
  ['does not report a paused ad, nor when it is turned on', [APPROVED, REJECTED_AND_PAUSED, REJECTED], [0, 0, 0]],
  ['does not repeat a rejection after an incomplete list', [APPROVED, REJECTED, UNREADABLE, REJECTED], [0, 1, 0, 0]],
  ['does not report a rejection that the first check could not read', [UNREADABLE, REJECTED, REJECTED], [0, 0, 0]],
  ['reports a rejection that follows an incomplete list', [APPROVED, UNREADABLE, REJECTED], [0, 0, 1]],
  ['reports a rejection beside an entity that is never readable', [UNREADABLE, { ...UNREADABLE, ...REJECTED }], [0, 1]],
])('%s', (_title, states, expectedCounts) => {
  expect(countAlertsPerCheck(states)).toEqual(expectedCounts);
});
