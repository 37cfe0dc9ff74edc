export const CURRENT_TIME = '2026-06-17T14:30:00Z';

/** One UTC account that spent 30.00 yesterday and 40.00 today, and a second account. */
export const SHOP_LOGIN = {
  id: 'shop',
  username: 'shop_ads',
  accounts: [
    {
      id: 'a2_shop',
      name: 'Corner Shop',
      campaigns: [
        {
          id: 'c1',
          name: 'Summer sale',
          adGroups: [
            {
              id: 'g1',
              name: 'Readers',
              goal_value: 100e6,
              ads: [
                {
                  id: 'ad1',
                  name: 'Banner',
                  records: [
                    { hour: '2026-06-16T10:00:00Z', spend: 30e6, impressions: 300, clicks: 3 },
                    { hour: '2026-06-17T10:00:00Z', spend: 40e6, impressions: 400, clicks: 4 },
                  ],
                },
              ],
            },
          ],
        },
      ],
    },
    {
      id: 'a2_outlet',
      name: 'Outlet',
      campaigns: [{ id: 'c2', name: 'Clearance', adGroups: [{ id: 'g2', ads: [{ id: 'ad2' }] }] }],
    },
  ],
};
