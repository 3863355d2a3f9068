import type { CampaignInput, CampaignSide, ManagedCampaign, Page, PageQuery } from '@tandian/contracts';
import sql, { type Sql } from 'sql-template-tag';
import type { Actor } from '../../infrastructure/context';
import { type Database, executeStatement, queryOptionalRow, queryRow, queryRows } from '../../infrastructure/database';
import { queryPage } from '../../infrastructure/pagination';

const MAX_BANNER_COUNT = 10;
const CAMPAIGN_COLUMNS = sql`*, pool_spent = pool_budget AS is_pool_exhausted`;
const INPUT_COLUMNS = sql`kind, topic, side_a, side_b, deal_ids, rules, starts_at, ends_at, pool_budget, min_amount,
  max_amount, min_spend, validity_days`;

function listInputValues(input: CampaignInput): Sql {
  return sql`${input.kind}, ${input.topic}, ${input.sideA}, ${input.sideB}, ${input.dealIds}, ${input.rules},
    ${new Date(input.startsAt)}, ${new Date(input.endsAt)}, ${input.poolBudget}, ${input.minAmount},
    ${input.maxAmount}, ${input.minSpend}, ${input.validityDays}`;
}

export function selectCampaign(database: Database, campaignId: string): Promise<ManagedCampaign | undefined> {
  return queryOptionalRow(database, sql`SELECT ${CAMPAIGN_COLUMNS} FROM campaigns WHERE id = ${campaignId}`);
}

export function lockCampaign(database: Database, campaignId: string): Promise<ManagedCampaign | undefined> {
  return queryOptionalRow(
    database,
    sql`SELECT ${CAMPAIGN_COLUMNS} FROM campaigns WHERE id = ${campaignId} FOR NO KEY UPDATE`,
  );
}

export function selectActiveCampaigns(database: Database, now: Date): Promise<ManagedCampaign[]> {
  return queryRows(
    database,
    sql`
    SELECT ${CAMPAIGN_COLUMNS} FROM campaigns WHERE starts_at <= ${now} AND ends_at > ${now}
    ORDER BY ends_at, id LIMIT ${MAX_BANNER_COUNT}`,
  );
}

export function selectCampaigns(database: Database, page: PageQuery): Promise<Page<ManagedCampaign>> {
  return queryPage(database, sql`SELECT ${CAMPAIGN_COLUMNS} FROM campaigns`, page);
}

export function insertCampaign(database: Database, input: CampaignInput, now: Date): Promise<ManagedCampaign> {
  return queryRow(
    database,
    sql`
    INSERT INTO campaigns (${INPUT_COLUMNS}, created_at) VALUES (${listInputValues(input)}, ${now})
    RETURNING ${CAMPAIGN_COLUMNS}`,
  );
}

export function updateCampaignRow(
  database: Database,
  campaignId: string,
  input: CampaignInput,
): Promise<ManagedCampaign> {
  return queryRow(
    database,
    sql`
    UPDATE campaigns SET (${INPUT_COLUMNS}) = (${listInputValues(input)}) WHERE id = ${campaignId}
    RETURNING ${CAMPAIGN_COLUMNS}`,
  );
}

export async function addPoolSpending(database: Database, campaignId: string, amount: number): Promise<void> {
  await executeStatement(
    database,
    sql`UPDATE campaigns SET pool_spent = pool_spent + ${amount} WHERE id = ${campaignId}`,
  );
}

export function selectVote(
  database: Database,
  campaignId: string,
  authSubject: string,
): Promise<{ side: CampaignSide } | undefined> {
  return queryOptionalRow(
    database,
    sql`SELECT side FROM votes WHERE campaign_id = ${campaignId} AND auth_subject = ${authSubject}`,
  );
}

/** A second vote violates the constraint `already_voted`. */
export async function insertVote(
  database: Database,
  campaignId: string,
  voter: Actor,
  side: CampaignSide,
  now: Date,
): Promise<void> {
  await executeStatement(
    database,
    sql`
    WITH vote AS (
      INSERT INTO votes (campaign_id, auth_subject, user_id, side, created_at)
      VALUES (${campaignId}, ${voter.authSubject}, ${voter.id}, ${side}, ${now}) RETURNING campaign_id, side)
    UPDATE campaigns SET votes_a = votes_a + (side = 'A')::integer, votes_b = votes_b + (side = 'B')::integer
    FROM vote WHERE id = campaign_id`,
  );
}
