import type { ExpoConfig } from 'expo/config';

const PAYMENT_APP_SCHEMES = ['weixin', 'weixinULAPI', 'weixinURLParamsAPI', 'alipay'];
const KEEP_RULES = ['com.tencent.mm.opensdk', 'com.tencent.mm.sdk', 'com.tencent.wxop']
  .map((packageName) => `-keep class ${packageName}.** { *; }`)
  .join('\n');

/** Adds what WeChat Pay and Alipay need to open, and to return to the app. */
export function addPaymentConfig(config: ExpoConfig, environment: Record<string, string | undefined>): ExpoConfig {
  const {
    WECHAT_PAY_APP_ID: wechatAppId,
    WECHAT_UNIVERSAL_LINK: wechatUniversalLink,
    ALIPAY_APP_ID: alipayAppId,
  } = environment;
  const linkDomains = wechatUniversalLink ? [`applinks:${new URL(wechatUniversalLink).host}`] : [];
  return {
    ...config,
    scheme: [config.scheme, wechatAppId, alipayAppId && `alipay${alipayAppId}`].flatMap((scheme) => scheme || []),
    ios: {
      ...config.ios,
      associatedDomains: [...(config.ios?.associatedDomains ?? []), ...linkDomains],
      infoPlist: { ...config.ios?.infoPlist, LSApplicationQueriesSchemes: PAYMENT_APP_SCHEMES },
    },
    plugins: [
      ...(config.plugins ?? []),
      'expo-native-wechat',
      [
        'expo-build-properties',
        { android: { extraProguardRules: KEEP_RULES }, ios: { extraPods: [{ name: 'UTDID' }] } },
      ],
    ],
    extra: { ...config.extra, wechatUniversalLink },
  };
}
