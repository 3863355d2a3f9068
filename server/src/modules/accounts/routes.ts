import { accountEndpoints } from '@tandian/contracts';
import type { ServerContext } from '../../infrastructure/context';
import { registerEndpoint } from '../../infrastructure/http/registerEndpoint';
import type { ServerModule } from '../../infrastructure/serverModule';
import { deleteExpiredSessions } from './sessionQueries';
import { refreshSession, revokeSession } from './sessionService';
import { deleteExpiredSignInCodes } from './signInQueries';
import { requestSignInCode, verifySignInCode } from './signInService';
import { getProfile, updateProfile } from './userService';

export function createAccountsModule(context: ServerContext): ServerModule {
  return {
    registerRoutes(api) {
      registerEndpoint(api, accountEndpoints.requestSignInCode, ({ body, clientAddress }) =>
        requestSignInCode(context, body.phone, clientAddress),
      );
      registerEndpoint(api, accountEndpoints.verifySignInCode, ({ body }) =>
        verifySignInCode(context, body.phone, body.code),
      );
      registerEndpoint(api, accountEndpoints.refreshSession, ({ body }) => refreshSession(context, body.refreshToken));
      registerEndpoint(api, accountEndpoints.signOut, ({ body }) => revokeSession(context, body.refreshToken));
      registerEndpoint(api, accountEndpoints.getProfile, ({ actor }) => getProfile(context, actor.id));
      registerEndpoint(api, accountEndpoints.updateProfile, ({ actor, body }) =>
        updateProfile(context, actor.id, body),
      );
    },
    hourlyTasks: {
      deleteExpiredSessions: () => deleteExpiredSessions(context.pool, context.clock.now()),
      deleteExpiredSignInCodes: () => deleteExpiredSignInCodes(context.pool, context.clock.now()),
    },
  };
}
