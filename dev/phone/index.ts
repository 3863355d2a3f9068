import { registerApp } from '@/registerApp';
import { createNativeServices } from '@/services/nativeServices';

import { DEV_API_URL } from '../app/apiUrl';
import { createDevOverlay } from '../app/DevOverlay';
import { fakePaymentLauncher } from '../app/fakePaymentApp';

registerApp(
  {
    ...createNativeServices(DEV_API_URL),
    paymentLauncher: fakePaymentLauncher,
  },
  createDevOverlay(DEV_API_URL),
);
