import { ERROR_STATUSES, idSchema, phoneSchema } from '@tandian/contracts';
import { ApiError, requireFound } from '@tandian/server/infrastructure/apiError';
import { parseInput } from '@tandian/server/infrastructure/http/parseInput';
import express, { type NextFunction, type Request, type Response, Router } from 'express';
import { z } from 'zod';
import { getTestAccounts } from '../seed/testAccounts';
import type { DevContext } from './createDevContext';
import { paymentOutcomeSchema, settleFakePayment } from './settleFakePayment';

const paymentSchema = z.object({ orderId: idSchema, outcome: paymentOutcomeSchema });
const clockSchema = z.object({ advanceSeconds: z.number().min(0).max(1e9) });

export function createControlRouter(context: DevContext, runDueWork: () => Promise<void>): Router {
  const router = Router().use(express.json());
  let latestMessage: object | null = null;
  context.gateways.sms.on('message', (message) => (latestMessage = { ...message, sentAtMs: Date.now() }));

  router.get('/accounts', async (_request, response) => {
    response.json(await getTestAccounts(context.pool));
  });

  router.get('/sms', (request, response) => {
    const phone = parseInput(phoneSchema, request.query.phone, 'query.phone');
    response.json({ code: requireFound(context.gateways.sms.getLastCode(phone), `a code for phone ${phone}`) });
  });

  router.get('/sms/latest', (_request, response) => {
    response.json(latestMessage);
  });

  router.post('/payments', async (request, response) => {
    const { orderId, outcome } = parseInput(paymentSchema, request.body, 'body');
    await settleFakePayment(context, orderId, outcome);
    response.json({});
  });

  router.post('/clock', async (request, response) => {
    context.clock.advanceSeconds(parseInput(clockSchema, request.body, 'body').advanceSeconds);
    await runDueWork();
    response.json({ now: context.clock.now() });
  });

  return router.use((error: Error, _request: Request, response: Response, next: NextFunction) => {
    if (!(error instanceof ApiError)) {
      next(error);
      return;
    }
    const { code, message, details } = error;
    response.status(ERROR_STATUSES[code]).json({ error: { code, message, details } });
  });
}
