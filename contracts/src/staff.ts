import { z } from 'zod';
import { createListSchema, emptySchema, idSchema, phoneSchema } from './common';
import type { Endpoint } from './endpoint';
import { merchantReferenceSchema, staffRoleSchema } from './merchants';

const staffListSchema = z.object({
  members: z.array(
    z.object({ userId: idSchema, nickname: z.string(), phoneMasked: z.string(), role: staffRoleSchema }),
  ),
  invitations: z.array(z.object({ id: idSchema, phoneMasked: z.string() })),
});
export type StaffList = z.infer<typeof staffListSchema>;

const receivedInvitationSchema = z.object({ id: idSchema, merchant: merchantReferenceSchema });
export type ReceivedInvitation = z.infer<typeof receivedInvitationSchema>;

export const staffEndpoints = {
  listStaff: { method: 'get', path: '/merchants/:merchantId/staff', access: 'owner', response: staffListSchema },
  removeStaffMember: {
    method: 'delete',
    path: '/merchants/:merchantId/staff/:userId',
    access: 'owner',
    response: emptySchema,
  },
  inviteStaffMember: {
    method: 'post',
    path: '/merchants/:merchantId/invitations',
    access: 'owner',
    body: z.object({ phone: phoneSchema }),
    response: emptySchema,
  },
  revokeInvitation: {
    method: 'delete',
    path: '/merchants/:merchantId/invitations/:invitationId',
    access: 'owner',
    response: emptySchema,
  },
  listReceivedInvitations: {
    method: 'get',
    path: '/me/invitations',
    access: 'user',
    response: createListSchema(receivedInvitationSchema),
  },
  answerInvitation: {
    method: 'post',
    path: '/me/invitations/:invitationId/answer',
    access: 'user',
    body: z.object({ isAccepted: z.boolean() }),
    response: emptySchema,
  },
} as const satisfies Record<string, Endpoint>;
