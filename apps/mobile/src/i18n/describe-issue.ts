import type { TFunction } from 'i18next';
import type { z } from 'zod';

import { validation } from './topics/validation';

function isReason(reason: string): reason is keyof typeof validation.en.reasons {
  return reason in validation.en.reasons;
}

/** The user's words for what a schema found wrong with a field. Parse with `reportInput`. */
export function describeIssue(t: TFunction, issue: z.core.$ZodIssue): string {
  if (issue.code === 'custom' && isReason(issue.params?.reason))
    return t(`validation.reasons.${issue.params.reason}`);
  if (issue.input === '' || issue.input === undefined || issue.input === null)
    return t('validation.required');
  switch (issue.code) {
    case 'too_small':
      return t(issue.origin === 'string' ? 'validation.tooShort' : 'validation.tooSmall', {
        limit: issue.minimum,
      });
    case 'too_big':
      return t(issue.origin === 'string' ? 'validation.tooLong' : 'validation.tooBig', {
        limit: issue.maximum,
      });
    case 'invalid_type':
      if (issue.expected === 'int') return t('validation.wholeNumber');
      return t(issue.expected === 'number' ? 'validation.number' : 'validation.invalid');
    case 'invalid_format':
      if (issue.path.at(-1) === 'email') return t('validation.email');
      return t(issue.format === 'date' ? 'validation.date' : 'validation.invalid');
    default:
      return t('validation.invalid');
  }
}
