import type { MediaStorage } from './mediaStorage/mediaStorage';
import type { PaymentGateways } from './payment/paymentGateway';
import type { PushGateway } from './push/pushGateway';
import type { SmsGateway } from './sms/smsGateway';
import type { TileSource } from './tiles/tileSource';
import type { ViolationSource } from './violation/violationSource';

export interface Gateways {
  sms: SmsGateway;
  payments: PaymentGateways;
  mediaStorage: MediaStorage;
  tiles: TileSource;
  push: PushGateway;
  /** Null when the operator has configured none. */
  violations: ViolationSource | null;
}
