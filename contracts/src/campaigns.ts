import { z } from 'zod';
import {
  amountSchema,
  createListSchema,
  createPageSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
  positiveAmountSchema,
} from './common';
import { dealSchema } from './deals';
import type { Endpoint } from './endpoint';
import { redPacketSchema } from './redPackets';

/** `minSpend` is at least this many times the largest packet, so that a packet cannot be turned into cash. */
export const MIN_SPEND_FACTOR = 5;

const sideSchema = z.enum(['A', 'B']);
export type CampaignSide = z.infer<typeof sideSchema>;

/** A debate has two sides, and its draw follows a vote. An event has deals, and its draw needs no vote. */
const campaignFieldsSchema = z.object({
  kind: z.enum(['debate', 'event']),
  topic: createTextSchema(1, 60),
  sideA: createTextSchema(0, 20).default(''),
  sideB: createTextSchema(0, 20).default(''),
  dealIds: z.array(idSchema).max(30).default([]),
  rules: createTextSchema(1, 2000),
  startsAt: instantSchema,
  endsAt: instantSchema,
  poolBudget: amountSchema,
  minAmount: positiveAmountSchema,
  maxAmount: positiveAmountSchema,
  minSpend: positiveAmountSchema,
  validityDays: z.int().min(1).max(365),
});

export const campaignInputSchema = campaignFieldsSchema
  .refine(({ kind, sideA }) => kind === 'event' || sideA !== '', {
    path: ['sideA'],
    message: 'a debate requires sideA',
    params: { rule: 'required' },
  })
  .refine(({ kind, sideB }) => kind === 'event' || sideB !== '', {
    path: ['sideB'],
    message: 'a debate requires sideB',
    params: { rule: 'required' },
  })
  .refine(({ startsAt, endsAt }) => Date.parse(endsAt) > Date.parse(startsAt), {
    path: ['endsAt'],
    message: 'endsAt must be after startsAt',
    params: { rule: 'beforeStart' },
  })
  .refine(({ minAmount, maxAmount }) => maxAmount >= minAmount, {
    path: ['maxAmount'],
    message: 'maxAmount must not be less than minAmount',
    params: { rule: 'amountTooSmall' },
  })
  .refine(({ maxAmount, minSpend }) => minSpend >= MIN_SPEND_FACTOR * maxAmount, {
    path: ['minSpend'],
    message: `minSpend must be at least ${MIN_SPEND_FACTOR} times maxAmount`,
    params: { rule: 'amountTooSmall' },
  });
export type CampaignInput = z.output<typeof campaignInputSchema>;

const managedCampaignSchema = campaignFieldsSchema.extend({
  id: idSchema,
  votesA: z.int(),
  votesB: z.int(),
  poolSpent: z.int(),
  isPoolExhausted: z.boolean(),
  createdAt: instantSchema,
});
export type ManagedCampaign = z.infer<typeof managedCampaignSchema>;

const campaignSchema = managedCampaignSchema.omit({ poolSpent: true, dealIds: true });
export type Campaign = z.infer<typeof campaignSchema>;

const campaignDetailSchema = campaignSchema.extend({
  deals: z.array(dealSchema),
  ownSide: sideSchema.nullable(),
  ownPacket: redPacketSchema.nullable(),
});
export type CampaignDetail = z.infer<typeof campaignDetailSchema>;

export function getCampaignPhase(
  { startsAt, endsAt }: Pick<Campaign, 'startsAt' | 'endsAt'>,
  now: Date,
): 'upcoming' | 'active' | 'ended' {
  if (now < new Date(startsAt)) {
    return 'upcoming';
  }
  return now < new Date(endsAt) ? 'active' : 'ended';
}

export const campaignEndpoints = {
  listActiveCampaigns: {
    method: 'get',
    path: '/campaigns',
    access: 'public',
    response: createListSchema(campaignSchema),
  },
  getCampaign: { method: 'get', path: '/campaigns/:campaignId', access: 'public', response: campaignDetailSchema },
  castVote: {
    method: 'post',
    path: '/campaigns/:campaignId/votes',
    access: 'user',
    body: z.object({ side: sideSchema }),
    response: campaignDetailSchema,
  },
  drawRedPacket: { method: 'post', path: '/campaigns/:campaignId/draws', access: 'user', response: redPacketSchema },
  listManagedCampaigns: {
    method: 'get',
    path: '/admin/campaigns',
    access: 'admin',
    query: pageQuerySchema,
    response: createPageSchema(managedCampaignSchema),
  },
  getManagedCampaign: {
    method: 'get',
    path: '/admin/campaigns/:campaignId',
    access: 'admin',
    response: managedCampaignSchema.extend({ deals: z.array(dealSchema) }),
  },
  createCampaign: {
    method: 'post',
    path: '/admin/campaigns',
    access: 'admin',
    body: campaignInputSchema,
    response: managedCampaignSchema,
  },
  updateCampaign: {
    method: 'put',
    path: '/admin/campaigns/:campaignId',
    access: 'admin',
    body: campaignInputSchema,
    response: managedCampaignSchema,
  },
  searchTimeLimitedDeals: {
    method: 'get',
    path: '/admin/time-limited-deals',
    access: 'admin',
    query: z.object({ query: createTextSchema(0, 100).default('') }),
    response: createListSchema(dealSchema),
  },
} as const satisfies Record<string, Endpoint>;
