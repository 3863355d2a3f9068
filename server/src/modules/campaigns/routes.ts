import { campaignEndpoints } from '@tandian/contracts';
import type { ServerContext } from '../../infrastructure/context';
import { registerEndpoint } from '../../infrastructure/http/registerEndpoint';
import type { ServerModule } from '../../infrastructure/serverModule';
import { selectTimeLimitedDeals } from '../deals/queries';
import { createCampaign, getManagedCampaign, updateCampaign } from './adminService';
import { selectActiveCampaigns, selectCampaigns } from './queries';
import { castVote, drawRedPacket, getCampaignDetail } from './service';

export function createCampaignsModule(context: ServerContext): ServerModule {
  const { pool, clock } = context;
  return {
    registerRoutes(api) {
      registerEndpoint(api, campaignEndpoints.listActiveCampaigns, async () => ({
        items: await selectActiveCampaigns(pool, clock.now()),
      }));
      registerEndpoint(api, campaignEndpoints.getCampaign, ({ actor, params }) =>
        getCampaignDetail(context, actor, params.campaignId),
      );
      registerEndpoint(api, campaignEndpoints.castVote, ({ actor, params, body }) =>
        castVote(context, actor, params.campaignId, body.side),
      );
      registerEndpoint(api, campaignEndpoints.drawRedPacket, ({ actor, params }) =>
        drawRedPacket(context, actor, params.campaignId),
      );
      registerEndpoint(api, campaignEndpoints.listManagedCampaigns, ({ query }) => selectCampaigns(pool, query));
      registerEndpoint(api, campaignEndpoints.getManagedCampaign, ({ params }) =>
        getManagedCampaign(context, params.campaignId),
      );
      registerEndpoint(api, campaignEndpoints.createCampaign, ({ actor, body }) =>
        createCampaign(context, actor.id, body),
      );
      registerEndpoint(api, campaignEndpoints.updateCampaign, ({ actor, params, body }) =>
        updateCampaign(context, actor.id, params.campaignId, body),
      );
      registerEndpoint(api, campaignEndpoints.searchTimeLimitedDeals, async ({ query }) => ({
        items: await selectTimeLimitedDeals(pool, query.query, clock.now()),
      }));
    },
  };
}
