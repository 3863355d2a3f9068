import { z } from 'zod';
import { createPageSchema, createTextSchema, idSchema, instantSchema, pageQuerySchema, phoneSchema } from './common';
import type { Endpoint } from './endpoint';
import { photoLinkSchema } from './media';
import { newMerchantSchema } from './merchantProfiles';

export const claimEvidenceSchema = z.object({
  licenceMediaId: idSchema,
  registrationNumber: createTextSchema(5, 40),
  contactName: createTextSchema(1, 40),
  contactPhone: phoneSchema,
});
export type ClaimEvidence = z.output<typeof claimEvidenceSchema>;

export const newMerchantClaimSchema = newMerchantSchema.extend(claimEvidenceSchema.shape);

const claimSchema = z.object({
  id: idSchema,
  /** Null for a missing merchant, until the claim is approved. */
  merchantId: idSchema.nullable(),
  merchant: z.object({
    name: z.string(),
    nameEn: z.string().nullable(),
    address: z.string().nullable(),
    lat: z.number(),
    lng: z.number(),
  }),
  licence: photoLinkSchema,
  registrationNumber: z.string(),
  contactName: z.string(),
  contactPhone: z.string(),
  status: z.enum(['pending', 'approved', 'rejected']),
  rejectionReason: z.string().nullable(),
  createdAt: instantSchema,
});
export type Claim = z.infer<typeof claimSchema>;

export const claimRejectionSchema = z.object({ reason: createTextSchema(1, 300) });

export const claimEndpoints = {
  claimMerchant: {
    method: 'post',
    path: '/merchants/:merchantId/claims',
    access: 'user',
    body: claimEvidenceSchema,
    response: claimSchema,
  },
  claimNewMerchant: {
    method: 'post',
    path: '/claims',
    access: 'user',
    body: newMerchantClaimSchema,
    response: claimSchema,
  },
  listOwnClaims: {
    method: 'get',
    path: '/claims',
    access: 'user',
    query: pageQuerySchema,
    response: createPageSchema(claimSchema),
  },
  listPendingClaims: {
    method: 'get',
    path: '/admin/claims',
    access: 'admin',
    query: pageQuerySchema,
    response: createPageSchema(claimSchema),
  },
  approveClaim: { method: 'post', path: '/admin/claims/:claimId/approve', access: 'admin', response: claimSchema },
  rejectClaim: {
    method: 'post',
    path: '/admin/claims/:claimId/reject',
    access: 'admin',
    body: claimRejectionSchema,
    response: claimSchema,
  },
} as const satisfies Record<string, Endpoint>;
