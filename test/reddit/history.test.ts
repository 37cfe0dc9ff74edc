import { ACCOUNT_ID, setUpClientHarness } from './clientHarness';

const harness = setUpClientHarness();

describe('fetchHistory', () => {
  const createChange = (day: string, field_name: string) => ({
    changed_at: `2026-06-${day}T08:00:00Z`,
    field_name,
    before_value: '5000000',
    after_value: '7000000',
  });
  const fixture = {
    history: [createChange('12', 'future_field')],
    campaigns: [
      {
        id: 'c1',
        history: [createChange('01', 'name')],
        adGroups: [{ id: 'g1', name: 'Readers', history: [createChange('11', 'goal_value')] }],
      },
      { id: 'c2', history: [createChange('13', 'spend_cap')] },
    ],
  };
  const sinceMs = Date.UTC(2026, 5, 10);

  test('returns the changes since sinceMs, newest first', async () => {
    const { items } = await harness.connectAccount(fixture).api.fetchHistory(ACCOUNT_ID, { sinceMs });

    expect(items).toMatchObject([
      { fieldName: 'spend_cap' },
      { fieldName: 'future_field', entity: null },
      { fieldName: 'goal_value' },
    ]);
  });

  test('the history of a campaign includes its ad groups, with the values as Reddit wrote them', async () => {
    const { items } = await harness
      .connectAccount(fixture)
      .api.fetchHistory(ACCOUNT_ID, { sinceMs, entity: { type: 'campaign', id: 'c1' } });

    expect(items).toEqual([
      {
        changedAtMs: Date.UTC(2026, 5, 11, 8),
        actorName: 'shop',
        entity: { type: 'adGroup', id: 'g1' },
        entityName: 'Readers',
        fieldName: 'goal_value',
        oldValue: '5000000',
        newValue: '7000000',
      },
    ]);
  });
});
