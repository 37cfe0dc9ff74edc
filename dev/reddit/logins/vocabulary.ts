export const CAMPAIGN_THEMES = [
  'Prospecting',
  'Retargeting',
  'Brand awareness',
  'Product launch',
  'Free trial',
  'Newsletter signups',
  'Seasonal sale',
  'Customer stories',
  'Win-back',
  'Referral offer',
];

export const REGIONS = ['US', 'UK', 'Canada', 'DACH', 'Nordics', 'Australia', 'Benelux', 'Global'];

export const AUDIENCES = [
  'Core communities',
  'Site visitors, 30 days',
  'Interest targeting',
  'Keyword targeting',
  'Lookalikes',
];

export const AD_NAMES = ['Lifestyle photo', 'Product demo', 'Bestsellers', 'Ask us anything', 'Customer review'];

export const HEADLINES = [
  'We spent two years on the part that nobody sees',
  'See how it works in 30 seconds',
  'The five that our customers reorder most',
  'We are a team of nine. Ask us anything about how we make it',
  'Try it for 30 days, and keep it only if you love it',
  'Free shipping on your first order',
];

export const COMMUNITIES = [
  'BuyItForLife',
  'smallbusiness',
  'productivity',
  'Coffee',
  'Cooking',
  'camping',
  'Entrepreneur',
  'gadgets',
  'homeoffice',
  'Frugal',
  'DIY',
  'travel',
];

export const REJECTION_REASONS = [
  'BROKEN_URL',
  'CAPITALIZATION',
  'UNRELATED_LANDING_PAGE',
  'DECEPTIVE',
  'SYMBOLS_EMOJIS',
  'THIRD_PARTY_RIGHTS',
];

export const BRAND_PREFIXES = [
  'Alder',
  'Bluefin',
  'Copperline',
  'Driftwood',
  'Emberly',
  'Foxglove',
  'Granite',
  'Harborlight',
  'Ironbark',
  'Juniper',
  'Kestrel',
];

export const BRAND_SUFFIXES = ['Outdoors', 'Software', 'Games', 'Kitchen', 'Cycles', 'Audio', 'Learning'];
