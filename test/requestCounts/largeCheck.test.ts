import { createProServices } from '@/test/alerts/shopLogin';

test('a check of the large account takes one report by ad group, and one by campaign and hour in two pages', async () => {
  const { services, reddit } = await createProServices({ login: 'large' });
  await services.alerts.runBackgroundCheck();
  const reports = reddit.requests.filter(({ path }) => path.endsWith('/reports'));
  expect(reports.map(({ body }) => body.data.breakdowns.join()).sort()).toEqual([
    'CAMPAIGN_ID,AD_GROUP_ID,DATE',
    'CAMPAIGN_ID,HOUR',
    'CAMPAIGN_ID,HOUR',
  ]);
});
