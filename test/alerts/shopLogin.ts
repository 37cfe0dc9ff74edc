import { createTestServices } from '@/test/helpers/createTestServices';

/** Account `id` holds campaign `id-c`, ad group `id-g` with a daily budget of 100, and ad `id-a`. */
export function buildAccount(id, name, { campaign = {}, adGroup = {}, records = [] } = {}) {
  const ads = [{ id: `${id}-a`, name: `${name} video`, records }];
  const adGroups = [{ id: `${id}-g`, name: `${name} fans`, goal_value: 100e6, ads, ...adGroup }];
  const campaigns = [{ id: `${id}-c`, name: `${name} sale`, adGroups, ...campaign }];
  return { id, name, currency: 'USD', time_zone_id: 'UTC', campaigns };
}

/** The test clock starts at 14:30 on this date. */
export const todayAt = (hour) => `2026-06-17T${String(hour).padStart(2, '0')}:00:00Z`;
export const yesterdayAt = (hour) => `2026-06-16T${String(hour).padStart(2, '0')}:00:00Z`;

export function buildLogin(shopOptions, cafeOptions) {
  return {
    id: 'owner',
    accounts: [buildAccount('shop', 'Shop', shopOptions), buildAccount('cafe', 'Cafe', cafeOptions)],
  };
}

export const NEARLY_SPENT = { records: [{ hour: todayAt(9), spend: 92e6, impressions: 500 }] };
export const REJECTION = { rejection_reason: 'BROKEN_URL' };

export function createProServices(options = {}) {
  return createTestServices({ login: buildLogin(), isPro: true, ...options });
}

export function listTitles({ services }) {
  return services.alerts.notifications.map(({ title }) => title);
}

export function listReportAccountIds({ reddit }) {
  return reddit.requests.flatMap(({ path }) => /ad_accounts\/([^/]+)\/reports/.exec(path)?.[1] ?? []);
}
