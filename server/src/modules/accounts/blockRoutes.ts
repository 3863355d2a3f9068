import { blockEndpoints } from '@tandian/contracts';
import { ApiError } from '../../infrastructure/apiError';
import type { ServerContext } from '../../infrastructure/context';
import { registerEndpoint } from '../../infrastructure/http/registerEndpoint';
import type { ServerModule } from '../../infrastructure/serverModule';
import { deleteBlock, selectBlockedUsers, upsertBlock } from './blockQueries';

export function createBlocksModule(context: ServerContext): ServerModule {
  const { pool, clock } = context;
  return {
    registerRoutes(api) {
      registerEndpoint(api, blockEndpoints.listBlockedUsers, ({ actor, query }) =>
        selectBlockedUsers(pool, actor.id, query),
      );
      registerEndpoint(api, blockEndpoints.blockUser, async ({ actor, params }) => {
        if (!(await upsertBlock(pool, actor.id, params.userId, clock.now()))) {
          throw new ApiError('not_found', `userId ${params.userId} is not the id of another user`);
        }
      });
      registerEndpoint(api, blockEndpoints.unblockUser, ({ actor, params }) =>
        deleteBlock(pool, actor.id, params.userId),
      );
    },
  };
}
