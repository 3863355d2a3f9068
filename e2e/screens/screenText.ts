import { createRequire } from 'node:module';

// The mobile workspace is CommonJS, and Node finds no named exports in its transpiled files.
const require = createRequire(import.meta.url);
const { en } = require('../../mobile/locales/en');
const { zhCN } = require('../../mobile/locales/zh-CN');

const TRANSLATIONS = { 'en-GB': en, 'zh-CN': zhCN };
export type BrowserLocale = keyof typeof TRANSLATIONS;

/** A translation key, an unfilled placeholder or a missing value. */
const RAW_TEXT_PATTERN = new RegExp(
  String.raw`\b(${Object.keys(en).join('|')})\.[a-z][\w.]+|\{\{|\b(undefined|NaN|Invalid date)\b`,
  'g',
);
const ERROR_STATE_KEYS = ['common.retry', 'common.crashTitle'];

export function translateKey(locale: BrowserLocale, key: string): string {
  return key.split('.').reduce((node, name) => node[name], TRANSLATIONS[locale]);
}

/** Returns the parts of a screen's text that show an error state or were not translated. */
export function findDefectiveText(locale: BrowserLocale, screenText: string): string[] {
  const lines = screenText.split('\n');
  const errorTexts = ERROR_STATE_KEYS.map((key) => translateKey(locale, key)).filter((text) => lines.includes(text));
  return [...errorTexts, ...(screenText.match(RAW_TEXT_PATTERN) ?? [])];
}
