import { buildCheckedAccount, buildRow, getHourMs } from '@/test/alerts/checkedAccount';
import { buildAd, buildAdGroup, buildCampaign } from '@/test/helpers/entityFixtures';

import { hasSpentLifetimeLimit, isStopExpectedFromAds, isStopExpectedFromSettings } from './expectedStops';

const PAUSED = { configuredStatus: 'PAUSED' };

test.each([
  ['an unchanged campaign', {}, [{}], false],
  ['a campaign’s schedule', { hasSchedule: true }, [{}], true],
  ['an ad group’s schedule', {}, [{ hasSchedule: true }], true],
  ['the schedule of a paused ad group', {}, [{}, { ...PAUSED, hasSchedule: true }], false],
  ['an edit inside the six hours', { modifiedAtMs: getHourMs(8) }, [{}], true],
  ['an edit before the six hours', { modifiedAtMs: getHourMs(7) }, [{}], false],
  ['a pause of every ad group', {}, [PAUSED, PAUSED], true],
  ['an old pause of one ad group', {}, [{}, PAUSED], false],
  ['a pause of one ad group since yesterday’s hours', {}, [{}, { ...PAUSED, modifiedAtMs: getHourMs(-5) }], true],
  ['the end of one ad group since yesterday’s hours', {}, [{}, { endsAtMs: getHourMs(0) }], true],
  ['a future end date', { endsAtMs: getHourMs(48) }, [{}], false],
  ['a spent daily budget', {}, [{ dailyBudgetMicro: 100e6 }], true],
  ['a half-spent daily budget', {}, [{ dailyBudgetMicro: 200e6 }], false],
])('for %s, isStopExpectedFromSettings gives the listed result', (_title, campaignFields, adGroupFields, expected) => {
  const campaign = buildCampaign(campaignFields);
  const checked = buildCheckedAccount({
    campaigns: [campaign],
    adGroups: adGroupFields.map((fields, index) => buildAdGroup({ id: `g${index + 1}`, ...fields })),
    rows: [buildRow(2, { spendMicro: 100e6 })],
  });
  expect(isStopExpectedFromSettings(checked, campaign)).toBe(expected);
});

test('a stop is expected when every ad is paused', () => {
  expect(isStopExpectedFromAds(buildCheckedAccount(), [buildAd(PAUSED)])).toBe(true);
});

test('a stop is not expected when one ad is still on', () => {
  expect(isStopExpectedFromAds(buildCheckedAccount(), [buildAd(PAUSED), buildAd()])).toBe(false);
});

test.each([
  [94_999_999, false],
  [95_000_000, true],
])('lifetime spend of %i on a spend cap of 100 counts as spent: %s', (spendMicro, expected) => {
  expect(hasSpentLifetimeLimit(buildCampaign({ spendCapMicro: 100e6 }), spendMicro)).toBe(expected);
});
