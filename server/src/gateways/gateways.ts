import type { MediaStorage } from './mediaStorage/mediaStorage';
import type { PaymentGateways } from './payment/paymentGateway';
import type { SmsGateway } from './sms/smsGateway';

export interface Gateways {
  sms: SmsGateway;
  payments: PaymentGateways;
  mediaStorage: MediaStorage;
}
