import { buildCheckedAccount, buildRow } from '@/test/alerts/checkedAccount';
import { buildAdGroup, buildCampaign } from '@/test/helpers/entityFixtures';

import { advanceStopBaseline, findNewStops, listCampaignDeliveries } from './stops';

const withStatus = (effectiveStatus, fields) => ({ campaigns: [buildCampaign({ effectiveStatus, ...fields })] });
const withImpressions = (...hours) => ({ rows: hours.map(([index, impressions]) => buildRow(index, { impressions })) });

const DELIVERING = withImpressions([-15, 100], [9, 100]);
const NO_IMPRESSIONS = withImpressions([-15, 100]);
const IDLE = {};
const HELD = withStatus('HELD_BILLING');
const HELD_AD_GROUP = { adGroups: [buildAdGroup({ effectiveStatus: 'HELD_BILLING' })] };
const UNFUNDED = { fundingStatus: 'missing' };
const FUNDING_DEFERRED = { fundingStatus: 'deferred' };
const UNREADABLE_CAMPAIGN = { campaigns: [], adGroups: [], unreadableCount: 1 };
const UNREADABLE_AD_GROUP = { adGroups: [], unreadableCount: 1 };

/** Returns the cause of the new stop of each check after the first, or null. */
function listCauses(states) {
  let baseline = {};
  const causes = states.map(({ verdict = 'confirmed', ...state }) => {
    const checked = buildCheckedAccount(state);
    const deliveries = listCampaignDeliveries(checked);
    const stops = findNewStops(deliveries, baseline);
    const verdicts = new Map(stops.map((stop) => [stop.entity.id, verdict]));
    baseline = advanceStopBaseline(checked, deliveries, baseline, verdicts);
    return stops[0]?.cause.type ?? null;
  });
  return causes.slice(1);
}

test.each([
  ['reports a hold once', [DELIVERING, HELD, HELD], ['hold', null]],
  ['reports a hold of an ad group', [DELIVERING, HELD_AD_GROUP], ['hold']],
  ['reports a suspension of the account', [DELIVERING, { restriction: 'SUSPENDED' }], ['hold']],
  ['reports the not-delivering status', [DELIVERING, withStatus('NOT_DELIVERING')], ['notDelivering']],
  ['does not report a hold of the first check', [HELD, HELD], [null]],
  ['does not report missing impressions of the first check', [NO_IMPRESSIONS, NO_IMPRESSIONS], [null]],
  ['reports a second hold after the first was lifted', [DELIVERING, HELD, IDLE, HELD], ['hold', null, 'hold']],
  [
    'does not report a paused campaign',
    [DELIVERING, withStatus('HELD_BILLING', { configuredStatus: 'PAUSED' })],
    [null],
  ],
  [
    'does not report an ended campaign',
    [DELIVERING, { ...NO_IMPRESSIONS, ...withStatus('ACTIVE', { endsAtMs: 1 }) }],
    [null],
  ],
  ['reports no impressions after 100 yesterday', [DELIVERING, NO_IMPRESSIONS], ['noImpressions']],
  ['does not report no impressions after 99 yesterday', [DELIVERING, withImpressions([-15, 99])], [null]],
  ['counts an impression six hours before the cutoff', [DELIVERING, withImpressions([-15, 100], [8, 1])], [null]],
  [
    'ignores an impression seven hours before the cutoff',
    [DELIVERING, withImpressions([-15, 100], [7, 1])],
    ['noImpressions'],
  ],
  ['counts an impression after the cutoff', [DELIVERING, withImpressions([-15, 100], [14, 1])], [null]],
  ['ignores yesterday’s other hours', [DELIVERING, withImpressions([-17, 100], [-10, 100])], [null]],
  [
    'does not repeat a stop after idle hours',
    [DELIVERING, NO_IMPRESSIONS, IDLE, NO_IMPRESSIONS],
    ['noImpressions', null, null],
  ],
  [
    'reports a second stop after delivery resumed',
    [NO_IMPRESSIONS, DELIVERING, NO_IMPRESSIONS],
    [null, 'noImpressions'],
  ],
  ['does not report the impressions that a lifted hold lost', [HELD, NO_IMPRESSIONS, NO_IMPRESSIONS], [null, null]],
  [
    'keeps an undecided stop for the next check',
    [DELIVERING, { ...withStatus('NOT_DELIVERING'), verdict: 'unknown' }, withStatus('NOT_DELIVERING')],
    ['notDelivering', 'notDelivering'],
  ],
  [
    'does not repeat a hold after a deferred funding read',
    [DELIVERING, UNFUNDED, FUNDING_DEFERRED, UNFUNDED],
    ['hold', null, null],
  ],
  ['does not report a hold that the first check could not read', [FUNDING_DEFERRED, UNFUNDED], [null]],
  [
    'does not repeat a hold after an unreadable ad group',
    [DELIVERING, HELD_AD_GROUP, UNREADABLE_AD_GROUP, HELD_AD_GROUP],
    ['hold', null, null],
  ],
  ['reports a hold that follows an unreadable campaign', [DELIVERING, UNREADABLE_CAMPAIGN, HELD], [null, 'hold']],
])('%s', (_title, states, expectedCauses) => {
  expect(listCauses(states)).toEqual(expectedCauses);
});
