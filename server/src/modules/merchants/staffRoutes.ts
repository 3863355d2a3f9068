import { staffEndpoints } from '@tandian/contracts';
import type { ServerContext } from '../../infrastructure/context';
import { registerEndpoint } from '../../infrastructure/http/registerEndpoint';
import type { ServerModule } from '../../infrastructure/serverModule';
import { deleteSentInvitation, selectReceivedInvitations } from './invitationQueries';
import { deleteStaffMember } from './staffQueries';
import { answerInvitation, inviteStaffMember, listStaff } from './staffService';

export function createStaffModule(context: ServerContext): ServerModule {
  const { pool } = context;
  return {
    registerRoutes(api) {
      registerEndpoint(api, staffEndpoints.listStaff, ({ params }) => listStaff(context, params.merchantId));
      registerEndpoint(api, staffEndpoints.removeStaffMember, ({ params }) =>
        deleteStaffMember(pool, params.merchantId, params.userId),
      );
      registerEndpoint(api, staffEndpoints.inviteStaffMember, ({ params, body }) =>
        inviteStaffMember(context, params.merchantId, body.phone),
      );
      registerEndpoint(api, staffEndpoints.revokeInvitation, ({ params }) =>
        deleteSentInvitation(pool, params.merchantId, params.invitationId),
      );
      registerEndpoint(api, staffEndpoints.listReceivedInvitations, async ({ actor }) => ({
        items: await selectReceivedInvitations(pool, actor.authSubject),
      }));
      registerEndpoint(api, staffEndpoints.answerInvitation, ({ actor, params, body }) =>
        answerInvitation(context, actor, params.invitationId, body.isAccepted),
      );
    },
  };
}
