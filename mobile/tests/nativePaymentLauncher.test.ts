import Alipay from '@uiw/react-native-alipay';
import { isWechatInstalled, requestPayment } from 'expo-native-wechat';
import { Linking, Platform } from 'react-native';
import { redirectSystemPath } from '@/app/+native-intent';
import { createNativePaymentLauncher } from '@/services/nativePaymentLauncher';

jest.mock('expo-native-wechat', () => ({
  registerApp: jest.fn(),
  isWechatInstalled: jest.fn(),
  requestPayment: jest.fn(),
}));
jest.mock('@uiw/react-native-alipay', () => ({ alipay: jest.fn(), setAlipayScheme: jest.fn() }));

const WECHAT_PARAMETERS = {
  method: 'wechat',
  appId: 'wx1',
  partnerId: '1',
  prepayId: '2',
  package: 'Sign=WXPay',
  nonceStr: '3',
  timeStamp: '4',
  sign: '5',
};
const ALIPAY_PARAMETERS = { method: 'alipay', orderString: 'app_id=2021&sign=x' };
const { launchPayment } = createNativePaymentLauncher('https://example.com/app/');

beforeEach(() => {
  isWechatInstalled.mockResolvedValue({ id: '1', success: true });
  jest.spyOn(Linking, 'canOpenURL').mockResolvedValue(true);
});

it.each([
  [-1, 'failed'],
  [-2, 'cancelled'],
  [-5, 'returned'],
])('maps WeChat error %i to %s', async (errorCode, expectedResult) => {
  requestPayment.mockRejectedValue(new Error(`[Native Wechat]: (${errorCode}) text`));

  expect(await launchPayment('order', WECHAT_PARAMETERS)).toBe(expectedResult);
});

it('reports a missing WeChat app', async () => {
  isWechatInstalled.mockResolvedValue({ id: '1', success: false });

  expect(await launchPayment('order', WECHAT_PARAMETERS)).toBe('appMissing');
});

it.each([
  ['9000', 'returned'],
  ['8000', 'returned'],
  ['4000', 'failed'],
  ['6001', 'cancelled'],
])('maps Alipay status %s to %s', async (resultStatus, expectedResult) => {
  Alipay.alipay.mockResolvedValue({ resultStatus });

  expect(await launchPayment('order', ALIPAY_PARAMETERS)).toBe(expectedResult);
});

it('requires the Alipay app only on iOS', async () => {
  Linking.canOpenURL.mockResolvedValue(false);
  Alipay.alipay.mockResolvedValue({ resultStatus: '9000' });

  expect(await launchPayment('order', ALIPAY_PARAMETERS)).toBe(Platform.OS === 'ios' ? 'appMissing' : 'returned');
});

it.each([
  'wx0123456789abcdef://pay/?ret=0',
  'https://example.com/app/wx0123456789abcdef/pay/?ret=0',
  'alipay2021://safepay/?result=1',
])('keeps the return link %s from the router', (path) => {
  expect(redirectSystemPath({ path })).toBeNull();
});

it('routes any other link', () => {
  expect(redirectSystemPath({ path: 'tandian://pay/ABCD2345' })).toBe('tandian://pay/ABCD2345');
});
