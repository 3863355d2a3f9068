import { z } from 'zod';
import {
  createCodeSchema,
  createPageSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
} from './common';
import type { Endpoint } from './endpoint';
import { merchantReferenceSchema } from './merchants';

export const MEMBER_CODE_LENGTH = 8;
export const MAX_MEMBERSHIP_LEVEL_COUNT = 6;

const levelSchema = z.object({
  name: createTextSchema(1, 20),
  minPoints: z.int().min(0).max(10_000_000),
  benefits: createTextSchema(0, 200),
});
export type MembershipLevel = z.infer<typeof levelSchema>;

export const membershipLevelsSchema = z.object({
  levels: z
    .array(levelSchema)
    .min(1)
    .max(MAX_MEMBERSHIP_LEVEL_COUNT)
    .superRefine((levels, context) => {
      levels.forEach(({ minPoints }, index) => {
        const previousLevel = levels[index - 1];
        const issue = { origin: 'number', input: minPoints, path: [index, 'minPoints'] };
        if (!previousLevel && minPoints > 0) {
          context.addIssue({ ...issue, code: 'too_big', maximum: 0, inclusive: true });
        }
        if (previousLevel && minPoints <= previousLevel.minPoints) {
          context.addIssue({ ...issue, code: 'too_small', minimum: previousLevel.minPoints + 1, inclusive: true });
        }
      });
    }),
});

const membershipCardSchema = z.object({
  id: idSchema,
  merchantId: idSchema,
  merchant: merchantReferenceSchema,
  nickname: z.string(),
  code: z.string(),
  points: z.int(),
  level: z.string(),
  benefits: z.string(),
  nextLevel: levelSchema.nullable(),
  createdAt: instantSchema,
});
export type MembershipCard = z.infer<typeof membershipCardSchema>;

/** `card` is the caller's. */
const membershipSchema = z.object({ levels: z.array(levelSchema), card: membershipCardSchema.nullable() });
export type Membership = z.infer<typeof membershipSchema>;

export const memberLookupSchema = z.object({ code: createCodeSchema(MEMBER_CODE_LENGTH) });

export const membershipEndpoints = {
  getMembership: {
    method: 'get',
    path: '/merchants/:merchantId/membership',
    access: 'public',
    response: membershipSchema,
  },
  joinMembership: {
    method: 'post',
    path: '/merchants/:merchantId/membership-cards',
    access: 'user',
    response: membershipSchema,
  },
  listMembershipCards: {
    method: 'get',
    path: '/membership-cards',
    access: 'user',
    query: pageQuerySchema,
    response: createPageSchema(membershipCardSchema),
  },
  updateMembershipLevels: {
    method: 'put',
    path: '/merchants/:merchantId/membership-levels',
    access: 'owner',
    body: membershipLevelsSchema,
    response: membershipLevelsSchema,
  },
  lookUpMember: {
    method: 'post',
    path: '/merchants/:merchantId/member-lookups',
    access: 'staff',
    body: memberLookupSchema,
    response: membershipCardSchema,
  },
} as const satisfies Record<string, Endpoint>;
