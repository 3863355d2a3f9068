// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import type { Locale } from '@tandian/contracts';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { en } from '@/locales/en';
import { zhCN } from '@/locales/zh-CN';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function getDeviceLocale(): Locale {
  return getLocales()[0]?.languageCode === 'zh' ? 'zh-CN' : 'en';
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en: { translation: en }, 'zh-CN': { translation: zhCN } },
  lng: getDeviceLocale(),
  fallbackLng: 'en',
  interpolation: { escapeValue: false },
  initAsync: false,
});

// `{{time, midSentence}}` is for a value of `formatDay` or `formatDateTime` inside an English sentence.
i18n.services.formatter?.add('midSentence', (value: string) =>
  value.replace(/^(Today|Tomorrow)/, (dayName) => dayName.toLowerCase()),
);
