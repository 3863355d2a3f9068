import type { MediaStorage } from './mediaStorage/mediaStorage';
import type { PaymentGateways } from './payment/paymentGateway';
import type { PushGateway } from './push/pushGateway';
import type { SmsGateway } from './sms/smsGateway';
import type { TileSource } from './tiles/tileSource';

export interface Gateways {
  sms: SmsGateway;
  payments: PaymentGateways;
  mediaStorage: MediaStorage;
  tiles: TileSource;
  push: PushGateway;
}
