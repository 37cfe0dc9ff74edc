import type { AdFixture } from '@/dev/reddit/data/fixtures';

import { ACCOUNT_ID, setUpClientHarness } from './clientHarness';

const harness = setUpClientHarness();

function connectAds(ads: AdFixture[]) {
  return harness.connectAccount({
    campaigns: [
      {
        id: 'c1',
        adGroups: [
          { id: 'g1', ads },
          { id: 'g2', ads: [{ id: 'other' }] },
        ],
      },
    ],
  });
}

describe('lists', () => {
  test('an ad group keeps its 19-digit id, budget, bid and dates', async () => {
    const adGroup = {
      id: '2179967543217279728',
      name: 'Readers',
      goal_value: 25e6,
      bid_value: 850_000,
      created_at: '2026-01-02T03:04:05.678901+00:00',
      modified_at: '2026-02-01T00:00:00Z',
      end_time: '2026-12-01T00:00:00Z',
    };
    const { api } = harness.connectAccount({ campaigns: [{ id: 'c1', adGroups: [adGroup] }] });

    expect((await api.fetchAdGroups(ACCOUNT_ID)).items).toEqual([
      {
        type: 'adGroup',
        id: '2179967543217279728',
        accountId: ACCOUNT_ID,
        campaignId: 'c1',
        name: 'Readers',
        configuredStatus: 'ACTIVE',
        effectiveStatus: 'ACTIVE',
        dailyBudgetMicro: 25e6,
        lifetimeBudgetMicro: null,
        bidMicro: 850_000,
        bidType: 'CPC',
        createdAtMs: Date.UTC(2026, 0, 2, 3, 4, 5, 678),
        modifiedAtMs: Date.UTC(2026, 1, 1),
        startsAtMs: null,
        endsAtMs: Date.UTC(2026, 11, 1),
        hasSchedule: false,
      },
    ]);
  });

  test('with budget optimization the campaign holds the budget and the bid', async () => {
    const { api } = harness.connectAccount({
      campaigns: [
        {
          is_campaign_budget_optimization: true,
          goal_type: 'LIFETIME_SPEND',
          goal_value: 900e6,
          bid_value: 2e6,
          adGroups: [{}],
        },
      ],
    });

    expect((await api.fetchCampaigns(ACCOUNT_ID)).items).toMatchObject([
      { dailyBudgetMicro: null, lifetimeBudgetMicro: 900e6, bidMicro: 2e6 },
    ]);
    expect((await api.fetchAdGroups(ACCOUNT_ID)).items).toMatchObject([
      { dailyBudgetMicro: null, lifetimeBudgetMicro: null, bidMicro: null },
    ]);
  });

  test('a BIDLESS ad group has no bid', async () => {
    const { api } = harness.connectAccount({
      campaigns: [{ adGroups: [{ bid_strategy: 'BIDLESS', bid_value: 1e6 }] }],
    });

    expect((await api.fetchAdGroups(ACCOUNT_ID)).items).toMatchObject([{ bidMicro: null }]);
  });

  test('an ad group with a weekly schedule is active and marked', async () => {
    const schedule = [{ start_day: 1, start_hour: 9, end_day: 1, end_hour: 17 }];
    const { api } = harness.connectAccount({ campaigns: [{ adGroups: [{ schedule }] }] });

    expect((await api.fetchAdGroups(ACCOUNT_ID)).items).toMatchObject([
      { effectiveStatus: 'ACTIVE', hasSchedule: true },
    ]);
  });

  test('the child of a paused campaign is on, and paused in effect', async () => {
    const { api } = harness.connectAccount({ campaigns: [{ configured_status: 'PAUSED', adGroups: [{}] }] });

    expect((await api.fetchCampaigns(ACCOUNT_ID)).items).toMatchObject([
      { configuredStatus: 'PAUSED', effectiveStatus: 'PAUSED' },
    ]);
    expect((await api.fetchAdGroups(ACCOUNT_ID)).items).toMatchObject([
      { configuredStatus: 'ACTIVE', effectiveStatus: 'PAUSED' },
    ]);
  });

  test.each([
    [{ effective_status: 'PENDING_BILLING_INFO' }, 'HELD_BILLING'],
    [{ delivery_status: ['PENDING_BILLING_INFO'] }, 'HELD_BILLING'],
    [{ effective_status: 'PENDING_ID_VERIFICATION' }, 'HELD_VERIFICATION'],
    [{ delivery_status: ['PENDING_ID_VERIFICATION'] }, 'HELD_VERIFICATION'],
    [{ delivery_status: ['AD_GROUP_IN_LIMITED_LEARNING'] }, 'ACTIVE'],
    [{ delivery_status: ['NO_ACTIVE_CHILDREN'] }, 'NOT_DELIVERING'],
  ])('%j is %s at each level', async (fields, effectiveStatus) => {
    const { api } = harness.connectAccount({
      campaigns: [{ ...fields, adGroups: [{ ...fields, id: 'g1', ads: [fields] }] }],
    });

    const lists = await Promise.all([
      api.fetchCampaigns(ACCOUNT_ID),
      api.fetchAdGroups(ACCOUNT_ID),
      api.fetchAds(ACCOUNT_ID, 'g1'),
    ]);

    expect(lists).toMatchObject(Array(3).fill({ items: [{ effectiveStatus }] }));
  });

  test('archived and deleted entities are hidden and are not unreadable', async () => {
    const { api } = harness.connectAccount({
      campaigns: [{ configured_status: 'ARCHIVED' }, { configured_status: 'DELETED' }, { id: 'c3' }],
    });

    expect(await api.fetchCampaigns(ACCOUNT_ID)).toMatchObject({ items: [{ id: 'c3' }], unreadableCount: 0 });
  });

  test('one unreadable entity is counted and skipped', async () => {
    const { api } = harness.connectAccount({ campaigns: [{}, { id: 'c2' }] });
    harness.reddit.addFault({ type: 'unreadableEntity' });

    expect(await api.fetchCampaigns(ACCOUNT_ID)).toMatchObject({ items: [{ id: 'c2' }], unreadableCount: 1 });
  });

  test('null fields give a readable name and an unknown status', async () => {
    const { api } = harness.connectAccount({ campaigns: [{}] });
    harness.reddit.addFault({ type: 'nullFields' });

    expect((await api.fetchCampaigns(ACCOUNT_ID)).items).toMatchObject([
      { name: 'Untitled campaign', effectiveStatus: 'UNKNOWN', objective: null, createdAtMs: null },
    ]);
  });

  test('unknown enum values keep the entity', async () => {
    const { api } = harness.connectAccount({ campaigns: [{ adGroups: [{}] }] });
    harness.reddit.addFault({ type: 'unknownEnums' });

    expect((await api.fetchAdGroups(ACCOUNT_ID)).items).toMatchObject([
      { effectiveStatus: 'UNKNOWN', bidType: 'UNKNOWN', dailyBudgetMicro: 100e6 },
    ]);
  });

  test('fetchAds returns the ads of one ad group', async () => {
    const { api } = connectAds([{ id: 'ad1', post_id: null }]);

    expect((await api.fetchAds(ACCOUNT_ID, 'g1')).items).toMatchObject([
      { id: 'ad1', reviewStatus: 'APPROVED', postId: null },
    ]);
  });

  test('a paused ad keeps its rejection', async () => {
    const { api } = connectAds([{ configured_status: 'PAUSED', rejection_reason: 'BROKEN_URL' }]);

    expect((await api.fetchAds(ACCOUNT_ID, 'g1')).items).toMatchObject([
      { effectiveStatus: 'PAUSED', reviewStatus: 'REJECTED', rejectionReason: 'BROKEN_URL' },
    ]);
  });

  test('a stale rejection_reason on an active ad is not a rejection', async () => {
    const { api } = connectAds([{ effective_status: 'ACTIVE', rejection_reason: 'BROKEN_URL' }]);

    expect((await api.fetchAds(ACCOUNT_ID, 'g1')).items).toMatchObject([
      { reviewStatus: 'APPROVED', rejectionReason: null },
    ]);
  });
});

describe('fetchFlaggedAds', () => {
  test('returns the ads that either status field shows as rejected or held', async () => {
    const { api } = connectAds([
      { id: 'rejected', rejection_reason: 'ALCOHOL' },
      { id: 'held', effective_status: 'PENDING_BILLING_INFO' },
      { id: 'heldInDelivery', delivery_status: ['PENDING_ID_VERIFICATION'] },
      { id: 'rejectedInDelivery', delivery_status: ['REJECTED'] },
      { id: 'inReview', effective_status: 'PENDING_APPROVAL' },
      { id: 'paused', configured_status: 'PAUSED', rejection_reason: 'ALCOHOL' },
    ]);

    const { items } = await api.fetchFlaggedAds(ACCOUNT_ID);

    expect(items.map(({ id }) => id)).toEqual(['rejected', 'held', 'heldInDelivery', 'rejectedInDelivery']);
  });

  test('finds the last of 5,000 ads without following a page', async () => {
    const { api } = connectAds([
      ...Array.from({ length: 4999 }, () => ({})),
      { id: 'last', rejection_reason: 'ALCOHOL' },
    ]);

    expect((await api.fetchFlaggedAds(ACCOUNT_ID)).items).toMatchObject([{ id: 'last' }]);
    expect(harness.reddit.requests.map(({ query }) => query['page.token'])).toEqual([undefined, undefined]);
  });
});

describe('fetchEntity', () => {
  test('returns an ad with its parents', async () => {
    const { api } = connectAds([{ id: 'ad1' }]);

    expect(await api.fetchEntity(ACCOUNT_ID, { type: 'ad', id: 'ad1' })).toMatchObject({
      type: 'ad',
      campaignId: 'c1',
      adGroupId: 'g1',
    });
  });

  test.each(['missing', 'archived', 'foreign', '..', '../me'])('the id %s is not found', async (id) => {
    harness.reddit.addLogin({
      id: 'studio',
      accounts: [
        { id: ACCOUNT_ID, campaigns: [{ id: 'archived', configured_status: 'ARCHIVED' }] },
        { campaigns: [{ id: 'foreign' }] },
      ],
    });

    await expect(
      harness.connectLogin('studio').api.fetchEntity(ACCOUNT_ID, { type: 'campaign', id }),
    ).rejects.toMatchObject({ code: 'notFound' });
  });

  test('an entity that the login may not read is not found', async () => {
    const { api } = connectAds([]);
    harness.reddit.addFault({ type: 'status', status: 403 });

    await expect(api.fetchEntity(ACCOUNT_ID, { type: 'campaign', id: 'c1' })).rejects.toMatchObject({
      code: 'notFound',
    });
  });
});

describe('fetchCreative', () => {
  test.each([
    ['IMAGE', false],
    ['VIDEO', false],
    ['CAROUSEL', false],
    ['IMAGE', true],
  ] as const)(
    'returns the headline and thumbnail of a post of type %s (legacy: %s)',
    async (postType, isLegacyPost) => {
      const { api } = connectAds([{ post_id: 't3_post', headline: 'Fresh beans', postType, isLegacyPost }]);

      expect(await api.fetchCreative('t3_post')).toEqual({
        headline: 'Fresh beans',
        format: postType,
        thumbnail: `${harness.reddit.origin}/thumbnails/0.png`,
      });
    },
  );

  test('a text post has no thumbnail', async () => {
    const { api } = connectAds([{ post_id: 't3_post', headline: 'Ask us anything', postType: 'TEXT' }]);

    expect(await api.fetchCreative('t3_post')).toEqual({
      headline: 'Ask us anything',
      format: 'TEXT',
      thumbnail: null,
    });
  });

  test('a post that neither endpoint has is null', async () => {
    expect(await connectAds([]).api.fetchCreative('t3_missing')).toBeNull();
  });
});
