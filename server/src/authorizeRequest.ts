import { type Endpoint, idSchema } from '@tandian/contracts';
import type { Request } from 'express';
import { ApiError } from './infrastructure/apiError';
import type { Actor, ServerContext } from './infrastructure/context';
import { parseInput } from './infrastructure/http/parseInput';
import { authenticateUser } from './modules/accounts/sessionService';
import { isAllowedWhileSuspended } from './modules/accounts/suspensionPolicy';
import { authenticateWatch } from './modules/accounts/watchService';
import { selectStaffRole } from './modules/merchants/staffQueries';

export async function authorizeRequest(
  context: ServerContext,
  request: Request,
  endpoint: Endpoint,
): Promise<Actor | null> {
  const { access } = endpoint;
  const token = request.headers.authorization?.match(/^Bearer (.+)$/i)?.[1];
  if (token === undefined) {
    if (access === 'public') {
      return null;
    }
    throw new ApiError('unauthenticated', 'the Authorization header must hold a Bearer token');
  }

  // Watch tokens and user tokens are stored apart, so neither is accepted in place of the other.
  if (access === 'watch') {
    return authenticateWatch(context, token);
  }

  const actor = await authenticateUser(context, token);
  if (actor.isSuspended && !isAllowedWhileSuspended(endpoint)) {
    throw new ApiError('account_suspended', `a suspended account cannot write to ${endpoint.path}`);
  }
  if (access === 'admin' && !actor.isAdmin) {
    throw new ApiError('forbidden', 'this endpoint requires the admin role');
  }
  if (access === 'staff' || access === 'owner') {
    const merchantId = parseInput(idSchema, request.params.merchantId, 'params.merchantId');
    const role = await selectStaffRole(context.pool, merchantId, actor.id);
    if (role !== 'owner' && role !== access) {
      throw new ApiError('forbidden', `this endpoint requires the ${access} role at merchantId ${merchantId}`);
    }
  }
  return actor;
}
