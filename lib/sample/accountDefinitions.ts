import type { AccountDefinition, AdDefinition, AdGroupDefinition, CampaignDefinition } from './definitions';
import { FERNWAY_COFFEE } from './fernwayCoffee';

type CampaignRow = [name: string, adGroupName: string, dailyBudget: number, headline: string, rejectionReason?: string];

/** Returns one campaign with one ad group for each row. A row with a rejection reason gets a second, rejected ad. */
function defineCampaigns(
  illustration: AdDefinition['illustration'],
  communities: AdGroupDefinition['communities'],
  rows: CampaignRow[],
): CampaignDefinition[] {
  return rows.map(([name, adGroupName, dailyBudget, headline, rejectionReason], index) => {
    const ads: AdDefinition[] = [{ name: `${name} image`, headline, illustration }];
    if (rejectionReason) ads.push({ name: `${name} video`, headline, illustration, format: 'VIDEO', rejectionReason });
    return {
      name,
      objective: index % 2 === 0 ? 'CONVERSIONS' : 'CLICKS',
      createdDaysAgo: 60 - index * 4,
      adGroups: [
        { name: adGroupName, dailyBudget, bid: 0.95, typicalDailySpend: dailyBudget * 0.65, communities, ads },
      ],
    };
  });
}

export const ACCOUNT_DEFINITIONS: AccountDefinition[] = [
  FERNWAY_COFFEE,
  {
    name: 'Lumen Keyboards',
    businessName: 'Northwind Studio',
    currency: 'USD',
    campaigns: defineCampaigns(
      'keyboard',
      ['MechanicalKeyboards', 'battlestations', 'programming', 'pcgaming'],
      [
        [
          'Lumen 75 Launch',
          'Keyboard enthusiasts',
          1400,
          'The Lumen 75: solid aluminum, and quiet enough for the office',
        ],
        [
          'Low-Profile Series',
          'Laptop users',
          900,
          'A mechanical keyboard that fits in your laptop sleeve',
          'LOW_IMAGE_QUALITY',
        ],
        ['Keycap Sets', 'Custom builders', 700, 'Six new keycap sets that never wear shiny'],
        ['Switch Sampler', 'First-time buyers', 550, 'Try nine switches before you choose one'],
        ['Desk Mats', 'Desk setups', 400, 'Wool desk mats, cut to fit your setup', 'CAPITALIZATION'],
        ['Student Discount', 'College students', 350, 'Students save 15% on every Lumen keyboard'],
        ['Refurbished Boards', 'Deal hunters', 250, 'Refurbished, tested and covered for two years'],
      ],
    ),
  },
  {
    name: 'Trailhead Books',
    businessName: 'Northwind Studio',
    currency: 'USD',
    campaigns: defineCampaigns(
      'book',
      ['books', 'hiking', 'suggestmeabook', 'CampingandHiking'],
      [
        ['Book of the Month', 'Avid readers', 550, 'One great outdoor book, on your doorstep every month'],
        ['Trail Guides', 'Weekend hikers', 320, 'Waterproof guides to 400 day hikes'],
      ],
    ),
  },
  {
    name: 'Harbor EU',
    businessName: 'Harbor Labs',
    currency: 'EUR',
    timeZone: 'Europe/Amsterdam',
    campaigns: defineCampaigns(
      'chart',
      ['devops', 'sysadmin', 'webdev', 'selfhosted'],
      [
        ['Free Trial', 'Platform engineers', 800, 'Know about an outage before your customers do'],
        ['Status Pages', 'Startup founders', 450, 'A status page that’s live in five minutes', 'SHORTEN_URL'],
        ['On-Call Handbook', 'Team leads', 300, 'The on-call handbook we wish we’d had'],
      ],
    ),
  },
  { name: 'Harbor Test', businessName: 'Harbor Labs', currency: 'EUR', timeZone: 'Europe/Amsterdam', campaigns: [] },
];
