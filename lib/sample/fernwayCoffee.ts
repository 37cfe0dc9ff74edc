import type { AccountDefinition } from './definitions';

const COFFEE_COMMUNITIES = ['Coffee', 'espresso', 'pourover', 'coldbrew', 'roasting'];
const LIFESTYLE_COMMUNITIES = ['Coffee', 'productivity', 'Cooking', 'WorkFromHome', 'BuyItForLife'];

export const FERNWAY_COFFEE: AccountDefinition = {
  name: 'Fernway Coffee',
  businessName: 'Northwind Studio',
  currency: 'USD',
  campaigns: [
    {
      name: 'Cold Brew Subscription',
      objective: 'CONVERSIONS',
      createdDaysAgo: 35,
      spendCap: 30_000,
      adGroups: [
        {
          name: 'Home baristas',
          dailyBudget: 800,
          bid: 0.9,
          typicalDailySpend: 530,
          communities: COFFEE_COMMUNITIES,
          ads: [
            {
              name: 'Steeped for 18 hours',
              headline: 'Cold brew steeped for 18 hours, delivered every two weeks',
              illustration: 'glass',
            },
            {
              name: 'First box half price',
              headline: 'Your first cold brew box is half price',
              format: 'CAROUSEL',
              illustration: 'gift',
            },
          ],
        },
        {
          name: 'Coffee lovers, US',
          dailyBudget: 100,
          bid: 0.85,
          typicalDailySpend: 78,
          fixedSpendToday: 92,
          communities: LIFESTYLE_COMMUNITIES,
          ads: [
            { name: 'Smooth, never bitter', headline: 'Cold brew that’s smooth, never bitter', illustration: 'glass' },
            {
              name: 'Morning ritual video',
              headline: 'The 30-second morning ritual our roasters swear by',
              format: 'VIDEO',
              illustration: 'cup',
              rejectionReason: 'BROKEN_URL',
            },
          ],
        },
      ],
    },
    {
      name: 'Retargeting: cart visitors',
      objective: 'CONVERSIONS',
      createdDaysAgo: 58,
      dailyBudget: 750,
      bid: 0.75,
      adGroups: [
        {
          name: 'Left a cart this week',
          typicalDailySpend: 320,
          communities: COFFEE_COMMUNITIES,
          ads: [
            {
              name: 'Still thinking it over',
              headline: 'Your beans are still in the cart. Shipping is on us',
              illustration: 'beans',
            },
          ],
        },
        {
          name: 'Viewed a product',
          typicalDailySpend: 180,
          communities: LIFESTYLE_COMMUNITIES,
          ads: [
            { name: 'Roasted on Monday', headline: 'Roasted on Monday, in your cup by Thursday', illustration: 'cup' },
          ],
        },
      ],
    },
    {
      name: 'Single Origin Series',
      objective: 'CLICKS',
      createdDaysAgo: 40,
      adGroups: [
        {
          name: 'Pour-over fans',
          lifetimeBudget: 24_000,
          bid: 0.7,
          typicalDailySpend: 370,
          communities: COFFEE_COMMUNITIES,
          ads: [
            {
              name: 'Ethiopia Guji',
              headline: 'Peach, jasmine and black tea. Meet this season’s Guji',
              illustration: 'beans',
            },
            {
              name: 'Ask our roasters',
              headline: 'We roast two tons of coffee a week. Ask us anything',
              format: 'TEXT',
            },
          ],
        },
      ],
    },
    {
      name: 'Brew Guides',
      objective: 'IMPRESSIONS',
      createdDaysAgo: 47,
      adGroups: [
        {
          name: 'New to specialty coffee',
          dailyBudget: 400,
          bid: 6.5,
          bidType: 'CPM',
          typicalDailySpend: 250,
          communities: LIFESTYLE_COMMUNITIES,
          ads: [
            {
              name: 'Better coffee in five steps',
              headline: 'Five small changes for better coffee at home',
              format: 'VIDEO',
              illustration: 'cup',
            },
          ],
        },
      ],
    },
    {
      name: 'Holiday Gift Boxes',
      objective: 'CONVERSIONS',
      createdDaysAgo: 44,
      pausedDaysAgo: 3,
      adGroups: [
        {
          name: 'Gift shoppers',
          dailyBudget: 150,
          bid: 1.1,
          typicalDailySpend: 100,
          communities: ['GiftIdeas', 'Coffee', 'BuyItForLife'],
          ads: [
            {
              name: 'Three roasts, one box',
              headline: 'Three roasts, one box, no wrapping needed',
              illustration: 'gift',
            },
          ],
        },
        {
          name: 'Office gifts',
          dailyBudget: 100,
          bid: 1.2,
          typicalDailySpend: 62,
          communities: ['smallbusiness', 'WorkFromHome', 'GiftIdeas'],
          ads: [
            { name: 'Thank the whole team', headline: 'Thank the whole team with one order', illustration: 'gift' },
          ],
        },
      ],
    },
    {
      name: 'Spring Launch',
      objective: 'CLICKS',
      createdDaysAgo: 2,
      hold: 'HELD_BILLING',
      adGroups: [
        {
          name: 'Early access',
          dailyBudget: 200,
          bid: 0.8,
          typicalDailySpend: 130,
          communities: COFFEE_COMMUNITIES,
          ads: [
            {
              name: 'Spring blend preview',
              headline: 'Taste the spring blend before anyone else',
              illustration: 'beans',
            },
          ],
        },
      ],
    },
    {
      name: 'Wholesale leads',
      objective: 'LEAD_GENERATION',
      createdDaysAgo: 1,
      hold: 'HELD_VERIFICATION',
      adGroups: [
        {
          name: 'Café owners',
          dailyBudget: 120,
          bid: 1.8,
          typicalDailySpend: 75,
          communities: ['barista', 'smallbusiness', 'restaurateur'],
          ads: [
            {
              name: 'Free wholesale samples',
              headline: 'Run a café? Get a free box of wholesale samples',
              illustration: 'beans',
            },
          ],
        },
      ],
    },
    {
      name: 'Decaf Evenings',
      objective: 'CLICKS',
      createdDaysAgo: 5,
      pausedDaysAgo: 5,
      adGroups: [
        {
          name: 'Night owls',
          dailyBudget: 60,
          bid: 0.65,
          typicalDailySpend: 38,
          communities: ['decaf', 'sleep', 'Coffee'],
          ads: [
            {
              name: 'All the flavor',
              headline: 'All the flavor, none of the 2 AM ceiling staring',
              illustration: 'cup',
            },
          ],
        },
      ],
    },
  ],
};
