import type { PaymentParameters } from '@tandian/contracts';

/** The result only selects a message. The order's status always comes from the server. */
export type LaunchResult = 'returned' | 'failed' | 'cancelled' | 'appMissing';

export interface PaymentLauncher {
  /** Opens the payment app. The promise can stay pending indefinitely. */
  launchPayment(orderId: string, parameters: PaymentParameters): Promise<LaunchResult>;
}

export const nativePaymentLauncher: PaymentLauncher = {
  async launchPayment(_orderId, parameters) {
    if (parameters.method === 'alipay') {
      const { default: Alipay } = await import('@uiw/react-native-alipay');
      const { resultStatus } = await Alipay.alipay(parameters.orderString);
      return resultStatus === '4000' ? 'failed' : 'returned';
    }
    const wechat = await import('expo-native-wechat');
    await wechat.registerApp({ appid: parameters.appId });
    await wechat.requestPayment(parameters);
    return 'returned';
  },
};
