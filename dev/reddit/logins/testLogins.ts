import type { AccountFixture } from '../data/fixtures';
import type { LoginDefinition } from '../data/loginStore';
import { createRandom } from '../data/random';
import { generateExtremeAccounts } from './extreme';
import { generateFounderAccounts } from './founder';
import { generateAgencyAccounts, generateLargeCampaigns, generateTypicalCampaigns } from './generateAccounts';
import { generateCampaign, type GeneratorContext } from './generateCampaign';

export interface DatasetOptions {
  seed: number;
  agencyAccountCount: number;
  /** Multiplies the 200 campaigns, 1,000 ad groups and 5,000 ads of the large account. */
  largeAccountScale: number;
}

interface TestLogin {
  id: string;
  username: string;
  description: string;
  isReadOnly?: boolean;
  generateAccounts(context: GeneratorContext): AccountFixture[];
}

function createAccount(name: string, fields: AccountFixture = {}): AccountFixture {
  return { name, business: name, time_zone_id: 'America/Chicago', ...fields };
}

function generateUnfundedAccount(context: GeneratorContext): AccountFixture {
  const adGroups = [{ name: 'Core communities', dailyBudgetUsd: 30 }];
  const campaigns = ['Store opening', 'Free sample'].map((name) =>
    generateCampaign(context, { name, ageDays: 3, stoppedDaysAgo: 3, adGroups }),
  );
  return createAccount('Marlow Candles', { isFunded: false, campaigns });
}

export function listTestLogins({ seed, agencyAccountCount, largeAccountScale }: DatasetOptions): LoginDefinition[] {
  const logins: TestLogin[] = [
    {
      id: 'founder',
      username: 'fernwood_coffee',
      description: 'Two accounts. The first has every kind of Needs You item.',
      generateAccounts: generateFounderAccounts,
    },
    {
      id: 'agency',
      username: 'northlight_media',
      description: `${agencyAccountCount} accounts across businesses, currencies and time zones, some shared.`,
      generateAccounts: (context) => generateAgencyAccounts(context, agencyAccountCount),
    },
    {
      id: 'large',
      username: 'meridian_market',
      description: 'One account with thousands of ads.',
      generateAccounts: (context) => [
        createAccount('Meridian Market', { campaigns: generateLargeCampaigns(context, largeAccountScale) }),
      ],
    },
    {
      id: 'analyst',
      username: 'tidewater_insights',
      description: 'A read-only role. Every edit is refused.',
      isReadOnly: true,
      generateAccounts: (context) => [
        createAccount('Tidewater Gear', { campaigns: generateTypicalCampaigns(context) }),
      ],
    },
    {
      id: 'unfunded',
      username: 'marlow_candles',
      description: 'Campaigns are on, but the account has no valid card.',
      generateAccounts: (context) => [generateUnfundedAccount(context)],
    },
    {
      id: 'extreme',
      username: 'extreme_values_gmbh',
      description: 'Long, emoji and right-to-left names, very large amounts, yen and 150 Needs You items.',
      generateAccounts: generateExtremeAccounts,
    },
    {
      id: 'empty',
      username: 'paperkite_studio',
      description: 'One account with no campaigns.',
      generateAccounts: () => [createAccount('Paperkite Studio')],
    },
    { id: 'no-accounts', username: 'quillworks', description: 'No ad accounts.', generateAccounts: () => [] },
  ];
  return logins.map(({ id, username, description, isReadOnly, generateAccounts }) => ({
    id,
    description,
    createFixture: (nowMs) => ({
      username,
      isReadOnly,
      accounts: generateAccounts({ random: createRandom(`${seed}/${id}`), nowMs, microPerUsd: 1e6 }),
    }),
  }));
}
