import { createPrivateKey, createPublicKey } from 'node:crypto';
import { readFileSync } from 'node:fs';
import type { PayMethod } from '@tandian/contracts';
import { z } from 'zod';
import type { Clock } from '../../infrastructure/clock';
import { createJsonSetting, type Environment, httpUrlSetting, parseSettings } from '../../infrastructure/config';
import { createAlipayGateway } from './alipayGateway';
import { getNotificationPath, type PaymentGateways } from './paymentGateway';
import { createWechatPayGateway } from './wechatPayGateway';

/** The setting is a file path, and its output is the key as PEM text. */
function createKeyFileSetting(kind: 'private' | 'public') {
  return z.string().transform((filePath, context) => {
    try {
      const pem = readFileSync(filePath);
      return String(
        kind === 'private'
          ? createPrivateKey(pem).export({ format: 'pem', type: 'pkcs8' })
          : createPublicKey(pem).export({ format: 'pem', type: 'spki' }),
      );
    } catch {
      context.addIssue(`${filePath} is not a readable PEM ${kind} key`);
      return z.NEVER;
    }
  });
}

const timeoutSettingsSchema = z.object({ PAYMENT_TIMEOUT_MS: z.coerce.number().int().min(1).default(5000) });

const wechatPaySettingsSchema = z.object({
  WECHAT_PAY_APP_ID: z.string(),
  WECHAT_PAY_MERCHANT_ID: z.string(),
  WECHAT_PAY_CERTIFICATE_SERIAL: z.string(),
  WECHAT_PAY_PRIVATE_KEY_FILE: createKeyFileSetting('private'),
  WECHAT_PAY_API_V3_KEY: z.string().length(32),
  WECHAT_PAY_PUBLIC_KEY_FILES: createJsonSetting(z.record(z.string(), createKeyFileSetting('public'))),
  WECHAT_PAY_URL: httpUrlSetting.default('https://api.mch.weixin.qq.com'),
});

const alipaySettingsSchema = z.object({
  ALIPAY_APP_ID: z.string(),
  ALIPAY_SELLER_ID: z.string(),
  ALIPAY_PRIVATE_KEY_FILE: createKeyFileSetting('private'),
  ALIPAY_PUBLIC_KEY_FILE: createKeyFileSetting('public'),
  ALIPAY_URL: httpUrlSetting.default('https://openapi.alipay.com'),
});

function hasSetting(environment: Environment, prefix: string): boolean {
  return Object.entries(environment).some(([name, value]) => name.startsWith(prefix) && value);
}

/** A provider with no setting is unavailable. One with only some of its settings is an error. */
export function createPaymentGateways(environment: Environment, publicUrl: string, clock: Clock): PaymentGateways {
  const timeoutMs = parseSettings(timeoutSettingsSchema, environment).PAYMENT_TIMEOUT_MS;
  const getSharedOptions = (method: PayMethod) => ({
    clock,
    timeoutMs,
    notificationUrl: publicUrl + getNotificationPath(method),
  });
  const gateways: PaymentGateways = {};

  if (hasSetting(environment, 'WECHAT_PAY_')) {
    const settings = parseSettings(wechatPaySettingsSchema, environment);
    gateways.wechat = createWechatPayGateway({
      ...getSharedOptions('wechat'),
      baseUrl: settings.WECHAT_PAY_URL,
      appId: settings.WECHAT_PAY_APP_ID,
      merchantId: settings.WECHAT_PAY_MERCHANT_ID,
      certificateSerial: settings.WECHAT_PAY_CERTIFICATE_SERIAL,
      privateKey: settings.WECHAT_PAY_PRIVATE_KEY_FILE,
      apiV3Key: settings.WECHAT_PAY_API_V3_KEY,
      publicKeys: settings.WECHAT_PAY_PUBLIC_KEY_FILES,
    });
  }
  if (hasSetting(environment, 'ALIPAY_')) {
    const settings = parseSettings(alipaySettingsSchema, environment);
    gateways.alipay = createAlipayGateway({
      ...getSharedOptions('alipay'),
      baseUrl: settings.ALIPAY_URL,
      appId: settings.ALIPAY_APP_ID,
      sellerId: settings.ALIPAY_SELLER_ID,
      privateKey: settings.ALIPAY_PRIVATE_KEY_FILE,
      alipayPublicKey: settings.ALIPAY_PUBLIC_KEY_FILE,
    });
  }
  return gateways;
}
