import { orderEndpoints, type PayMethod, payMethodSchema } from '@tandian/contracts';
import express from 'express';
import { z } from 'zod';
import { getNotificationPath, getPaymentGateway } from '../../gateways/payment/paymentGateway';
import { type ApiRouter, registerEndpoint } from '../../infrastructure/http/registerEndpoint';
import type { ServerModule } from '../../infrastructure/serverModule';
import { createOrderSubmitter, quoteOrder } from './checkoutService';
import type { OrderContext } from './orderTypeHandler';
import { enqueueDueAttempts, reconcileAttempt, recordPayment, startPayment } from './paymentService';
import { selectUserOrders } from './queries';
import { enqueueDueRefunds, processRefund } from './refundService';
import { cancelOwnOrder, expireUnpaidOrders, getOrderDetail } from './service';

function registerNotificationRoute(api: ApiRouter, context: OrderContext, method: PayMethod): void {
  // The provider signs the raw body.
  api.rawRouter.post(getNotificationPath(method), express.raw({ type: () => true }), async (request, response) => {
    const gateway = getPaymentGateway(context.gateways.payments, method);
    let isAccepted = true;
    try {
      const payment = gateway.verifyNotification({ headers: request.headers, rawBody: String(request.body) });
      if (payment) {
        await recordPayment(context, method, payment);
      }
    } catch (error) {
      request.log.warn({ err: error }, 'payment notification rejected');
      isAccepted = false;
    }
    const { status, body } = gateway.buildAcknowledgement(isAccepted);
    response.status(status).send(body);
  });
}

export function createOrdersModule(context: OrderContext): ServerModule {
  const submitOrder = createOrderSubmitter(context);
  const payMethods = payMethodSchema.options.filter((method) => context.gateways.payments[method]);
  return {
    registerRoutes(api) {
      registerEndpoint(api, orderEndpoints.listPayMethods, async () => ({ items: payMethods }));
      registerEndpoint(api, orderEndpoints.quoteOrder, ({ actor, body }) => quoteOrder(context, actor, body));
      registerEndpoint(api, orderEndpoints.createOrder, ({ actor, body, headers }) =>
        submitOrder({ buyer: actor, request: body, idempotencyKey: headers['idempotency-key'] }),
      );
      registerEndpoint(api, orderEndpoints.listOrders, ({ actor, query }) =>
        selectUserOrders(context.pool, actor.id, query),
      );
      registerEndpoint(api, orderEndpoints.getOrder, ({ actor, params }) =>
        getOrderDetail(context, actor.id, params.orderId),
      );
      registerEndpoint(api, orderEndpoints.payOrder, ({ actor, params, body }) =>
        startPayment(context, actor.id, params.orderId, body.method),
      );
      registerEndpoint(api, orderEndpoints.cancelOrder, ({ actor, params }) =>
        cancelOwnOrder(context, actor.id, params.orderId),
      );
      payMethods.forEach((method) => registerNotificationRoute(api, context, method));
    },
    jobs: {
      reconcileAttempt: (payload) =>
        reconcileAttempt(context, z.object({ tradeNumber: z.string() }).parse(payload).tradeNumber),
      processRefund: (payload) => processRefund(context, z.object({ refundId: z.string() }).parse(payload).refundId),
    },
    minuteTasks: {
      enqueueDueAttempts: () => enqueueDueAttempts(context),
      enqueueDueRefunds: () => enqueueDueRefunds(context),
      expireUnpaidOrders: () => expireUnpaidOrders(context),
    },
  };
}
