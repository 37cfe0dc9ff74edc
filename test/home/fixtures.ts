/** 10:30 on Wednesday, June 17 in New York. */
export const CURRENT_TIME = '2026-06-17T14:30:00Z';

export function createRecord(hour, spendUnits, clicks = 0) {
  return { hour: `2026-${hour}:00:00Z`, spend: spendUnits * 1e6, clicks, impressions: 1000 };
}

/** An account with one running campaign, whose one ad group holds `records` and a daily budget of `budgetUnits`. */
export function createAccount(name, { records = [], budgetUnits = 1000, campaigns = [], ...fields } = {}) {
  const id = name.toLowerCase().replace(/\W+/g, '_');
  const adGroup = { id: `${id}_group`, name: `${name} readers`, goal_value: budgetUnits * 1e6, records };
  return {
    id,
    name,
    currency: 'USD',
    time_zone_id: 'America/New_York',
    business: 'Main Street',
    campaigns: [{ id: `${id}_campaign`, name: `${name} sale`, adGroups: [adGroup] }, ...campaigns],
    ...fields,
  };
}

export function createLogin(...accounts) {
  return { id: 'owner', accounts };
}

/** Spent 200.00 yesterday, 50.00 of it before 10:00; and 92.00 today, 60.00 of it before 10:00. */
export const SHOP_RECORDS = [
  createRecord('05-31T16', 999),
  createRecord('06-02T16', 50),
  createRecord('06-10T16', 70, 10),
  createRecord('06-11T16', 100, 20),
  createRecord('06-12T16', 110, 30),
  createRecord('06-13T16', 120, 40),
  createRecord('06-14T16', 130, 50),
  createRecord('06-15T16', 140, 60),
  createRecord('06-16T12', 40),
  createRecord('06-16T13', 10),
  createRecord('06-16T14', 30),
  createRecord('06-16T20', 120, 80),
  createRecord('06-17T12', 45, 20),
  createRecord('06-17T13', 15, 3),
  createRecord('06-17T14', 32),
];

export const SHOP_LOGIN = createLogin(createAccount('Shop', { records: SHOP_RECORDS, budgetUnits: 100 }));
