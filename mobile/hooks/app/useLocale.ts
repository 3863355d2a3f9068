import type { Locale } from '@tandian/contracts';
import { useTranslation } from 'react-i18next';

export function useLocale(): Locale {
  return useTranslation().i18n.language === 'zh-CN' ? 'zh-CN' : 'en';
}
