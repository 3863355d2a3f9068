import type { z } from 'zod';
import { validation } from '@/locales/en/validation';
import { i18n } from '@/services/i18n';

function isValidationRule(rule: unknown): rule is keyof typeof validation {
  return typeof rule === 'string' && rule in validation;
}

/** A custom check selects its message with `params.rule`, which is a key of `locales/<language>/validation.ts`. */
export function translateIssue(issue: z.core.$ZodIssue): string {
  if (issue.input === undefined || issue.input === null || issue.input === '') {
    return i18n.t('validation.required');
  }
  if (Number.isNaN(issue.input)) {
    return i18n.t('validation.number');
  }
  switch (issue.code) {
    case 'custom': {
      const rule: unknown = issue.params?.rule;
      return i18n.t(`validation.${isValidationRule(rule) ? rule : 'invalid'}`, { replace: issue.params });
    }
    case 'too_small':
      return i18n.t(issue.origin === 'array' ? 'validation.tooFew' : 'validation.tooSmall', { limit: issue.minimum });
    case 'too_big':
      return i18n.t(issue.origin === 'number' ? 'validation.tooLarge' : 'validation.tooMany', { limit: issue.maximum });
    default:
      return i18n.t('validation.invalid');
  }
}
