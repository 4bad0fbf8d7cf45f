import { type FieldErrors, get, type Resolver, set } from 'react-hook-form';
import type { z } from 'zod';

/** Plain words for zod's own checks. A schema's own messages win over these. */
function describeIssue(issue: z.core.$ZodRawIssue): string | undefined {
  if (issue.input == null || issue.input === '') return 'Required';
  if (issue.code === 'too_small') {
    if (issue.origin === 'array') return `Choose at least ${issue.minimum}`;
    return `At least ${issue.minimum}${issue.origin === 'string' ? ' characters' : ''}`;
  }
  if (issue.code === 'too_big')
    return `At most ${issue.maximum}${issue.origin === 'string' ? ' characters' : ''}`;
  return undefined;
}

/** Checks a form with the schema that the server checks it with. The values go on as they were typed. */
export function schemaResolver(schema: z.ZodType): Resolver {
  return (values) => {
    const { error } = schema.safeParse(values, { error: describeIssue });
    if (!error) return { values, errors: {} };
    const errors: FieldErrors = {};
    for (const { path, code, message } of error.issues) {
      const name = path.join('.') || 'form';
      if (!get(errors, name)) set(errors, name, { type: code, message });
    }
    return { values: {}, errors };
  };
}
