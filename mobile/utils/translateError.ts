import { toRequestError } from '@/http/requestError';
import { i18n } from '@/services/i18n';

export function translateError(error: unknown): string {
  const { code, details } = toRequestError(error);
  return i18n.t(`errors.${code}`, { replace: details });
}
