import { ACCOUNT } from '@/test/helpers/entityFixtures';
import { buildSnapshot, ITEMS } from '@/test/widgets/widgetFixtures';

test('expires at the account’s midnight', () => {
  expect(new Date(buildSnapshot().figures.expiresAtMs).toISOString()).toBe('2026-06-18T04:00:00.000Z');
});

test.each([
  [0, false, '0', 'Nothing needs you'],
  [1, false, '1', '1 needs you'],
  [3, false, '3', '3 need you'],
  [0, true, '—', 'Not fully checked'],
  [2, true, '2+', '2+ need you'],
])('%i items with isPartial %s read as %s and "%s"', (itemCount, isPartial, needsYouCountText, needsYouText) => {
  const { figures } = buildSnapshot({ needsYouItems: ITEMS.slice(0, itemCount), isPartial });
  expect(figures).toMatchObject({ needsYouCountText, needsYouText });
});

test('a budget item holds its figures and links to its ad group', () => {
  expect(buildSnapshot({ needsYouItems: [ITEMS[2]] }).figures.items).toEqual([
    { icon: 'budget', title: 'Fans', detail: '$92.00 of $100.00', url: 'pacelight:///ad-group/g1' },
  ]);
});

test('an account hold links to Needs You', () => {
  const needsYouItems = [{ kind: 'ACCOUNT_HOLD', hold: 'SUSPENDED', account: ACCOUNT }];
  expect(buildSnapshot({ needsYouItems }).figures.items[0].url).toBe('pacelight:///needs-you');
});

test('every family’s text is badged in sample mode', () => {
  expect(buildSnapshot({ isSample: true }).figures).toMatchObject({
    spendLabel: 'Sample · today',
    datedSpendLabel: 'Sample · Jun 17',
    badgeText: 'Sample',
    inlineText: 'Sample · $1,284.60',
  });
});
