import type { PaymentParameters } from '@tandian/contracts';
import Alipay from '@uiw/react-native-alipay';
import { isWechatInstalled, registerApp, requestPayment } from 'expo-native-wechat';
import { Linking, Platform } from 'react-native';
import { z } from 'zod';
import type { LaunchResult, PaymentLauncher } from './paymentLauncher';

const WECHAT_RESULTS: Record<string, LaunchResult> = { '-1': 'failed', '-2': 'cancelled' };
const ALIPAY_RESULTS: Record<string, LaunchResult> = { '4000': 'failed', '6001': 'cancelled' };

/** The package types this result as a boolean, but resolves an object. */
const installedResultSchema = z.object({ success: z.literal(true) });

async function launchWechat(
  parameters: Extract<PaymentParameters, { method: 'wechat' }>,
  universalLink: string | undefined,
): Promise<LaunchResult> {
  const { appId, partnerId, prepayId, nonceStr, timeStamp, sign } = parameters;
  await registerApp({ appid: appId, universalLink });
  if (!installedResultSchema.safeParse(await isWechatInstalled()).success) {
    return 'appMissing';
  }
  try {
    await requestPayment({ partnerId, prepayId, nonceStr, timeStamp, sign });
    return 'returned';
  } catch (error) {
    // The error code exists only inside the message: "[Native Wechat]: (-2) text".
    const [, errorCode = ''] = /\((-?\d+)\)/.exec(String(error)) ?? [];
    return WECHAT_RESULTS[errorCode] ?? 'returned';
  }
}

async function launchAlipay(orderString: string): Promise<LaunchResult> {
  // On Android, Alipay's SDK shows its own web checkout when the app is missing.
  if (Platform.OS === 'ios') {
    if (!(await Linking.canOpenURL('alipay://'))) {
      return 'appMissing';
    }
    Alipay.setAlipayScheme(`alipay${new URLSearchParams(orderString).get('app_id')}`);
  }
  const { resultStatus = '' } = await Alipay.alipay(orderString);
  return ALIPAY_RESULTS[resultStatus] ?? 'returned';
}

export function createNativePaymentLauncher(wechatUniversalLink: string | undefined): PaymentLauncher {
  return {
    launchPayment: (_orderId, parameters) =>
      parameters.method === 'wechat'
        ? launchWechat(parameters, wechatUniversalLink)
        : launchAlipay(parameters.orderString),
  };
}
