import { registerApp } from '@/registerApp';
import { nativeServices } from '@/services/nativeServices';
import { createSocketPushGateway } from '@/services/push/socketPushGateway';
import { DEV_API_URL } from '../app/apiUrl';
import { createDevOverlay } from '../app/DevOverlay';
import { fakePaymentLauncher } from '../app/fakePaymentApp';

registerApp(
  {
    ...nativeServices,
    apiUrl: DEV_API_URL,
    push: createSocketPushGateway(DEV_API_URL),
    paymentLauncher: fakePaymentLauncher,
  },
  createDevOverlay(DEV_API_URL),
);
