import type { FundingStatus } from './adsApi';
import { getHolderMetrics, isBudgetNearlySpent } from './budget';
import { isExpectedToDeliver } from './displayStatus';
import type { AccountRestriction, AccountStructure, Ad, AdAccount, BudgetHolder, Campaign, Entity } from './entities';
import type { AccountMetrics } from './metrics';
import { findAncestors, getEntityKey, indexStructure } from './structure';

const HOLD_KINDS = ['HELD_BILLING', 'HELD_VERIFICATION'] as const;
type HoldKind = (typeof HOLD_KINDS)[number];
export type AccountHold = AccountRestriction | 'HELD_BILLING';

interface ItemBase {
  /** Unique across accounts. */
  key: string;
  account: AdAccount;
}

export type NeedsYouItem = ItemBase &
  (
    | { kind: 'ACCOUNT_HOLD'; hold: AccountHold }
    | { kind: HoldKind; entity: Campaign }
    | { kind: 'AD_REJECTED'; entity: Ad }
    | { kind: 'BUDGET_NEARLY_SPENT'; entity: BudgetHolder; spendMicro: number; budgetMicro: number }
  );

export interface AccountState {
  account: AdAccount;
  structure: AccountStructure;
  todayMetrics: AccountMetrics;
  /** Null when `shouldCheckFunding` is false. A read that failed counts as `deferred`. */
  fundingStatus: FundingStatus | null;
  /** The time at which the data was requested. */
  fetchedAtMs: number;
}

/** The funding quota is small, so only an account that should be spending and is not gets the request. */
export function shouldCheckFunding(structure: AccountStructure, todayMetrics: AccountMetrics, nowMs: number): boolean {
  return (
    todayMetrics.total.spendMicro === 0 &&
    structure.campaigns.some((campaign) => isExpectedToDeliver(campaign, [], nowMs))
  );
}

function listEnabledEntities({ structure, fetchedAtMs }: AccountState): Entity[] {
  const index = indexStructure(structure);
  return [...structure.campaigns, ...structure.adGroups, ...structure.flaggedAds].filter((entity) => {
    const ancestors = findAncestors(entity, index);
    return ancestors !== null && isExpectedToDeliver(entity, ancestors, fetchedAtMs);
  });
}

function listAccountHolds({ structure, fundingStatus }: AccountState): AccountHold[] {
  const holds: AccountHold[] = structure.restriction ? [structure.restriction] : [];
  return fundingStatus === 'missing' ? [...holds, 'HELD_BILLING'] : holds;
}

/** Reddit can report a hold at any of the three levels. */
function listHeldCampaigns(entities: Entity[], kind: HoldKind): Campaign[] {
  const heldCampaignIds = new Set(
    entities
      .filter((entity) => entity.effectiveStatus === kind)
      .map((entity) => (entity.type === 'campaign' ? entity.id : entity.campaignId)),
  );
  return entities.filter((entity): entity is Campaign => entity.type === 'campaign' && heldCampaignIds.has(entity.id));
}

/** Returns account holds, campaign holds, rejected ads and budgets, in that order. The fullest budget comes first. */
export function getNeedsYouItems(state: AccountState, budgetThresholdPct: number): NeedsYouItem[] {
  const { account, todayMetrics } = state;
  const entities = listEnabledEntities(state);
  const accountHolds = listAccountHolds(state);

  function createItem<Kind extends string, Subject extends Entity>(
    kind: Kind,
    entity: Subject,
  ): ItemBase & { kind: Kind; entity: Subject } {
    return { key: `${account.id}:${kind}:${getEntityKey(entity)}`, account, kind, entity };
  }

  const accountItems = accountHolds.map((hold): NeedsYouItem => ({
    key: `${account.id}:${hold}`,
    account,
    kind: 'ACCOUNT_HOLD',
    hold,
  }));
  const holdItems = HOLD_KINDS.filter((kind) => !accountHolds.includes(kind)).flatMap((kind) =>
    listHeldCampaigns(entities, kind).map((campaign) => createItem(kind, campaign)),
  );
  const rejectionItems = entities
    .filter((entity): entity is Ad => entity.type === 'ad' && entity.reviewStatus === 'REJECTED')
    .map((ad) => createItem('AD_REJECTED', ad));
  const budgetItems = entities
    .filter((entity) => entity.type !== 'ad')
    .map((holder) => ({
      ...createItem('BUDGET_NEARLY_SPENT', holder),
      spendMicro: getHolderMetrics(holder, todayMetrics).spendMicro,
      budgetMicro: holder.dailyBudgetMicro ?? 0,
    }))
    .filter(({ spendMicro, budgetMicro }) => isBudgetNearlySpent(spendMicro, budgetMicro, budgetThresholdPct))
    .sort((first, second) => second.spendMicro / second.budgetMicro - first.spendMicro / first.budgetMicro);

  return [...accountItems, ...holdItems, ...rejectionItems, ...budgetItems];
}
