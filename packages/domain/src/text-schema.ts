import { z } from 'zod';

// PostgreSQL can store neither, in text or in JSON.
const NUL_OR_LONE_SURROGATE = /[\0\ud800-\udfff]/u;

/** Trimmed text whose length is counted in code points, as PostgreSQL's `char_length` counts it. */
export function textSchema(max: number, min = 0): z.ZodString {
  return z
    .string()
    .trim()
    .check((context) => {
      const input = context.value;
      const length = input.length > max * 2 ? input.length : [...input].length;
      if (length > max)
        context.issues.push({ code: 'too_big', origin: 'string', maximum: max, inclusive: true, input });
      else if (length < min)
        context.issues.push({ code: 'too_small', origin: 'string', minimum: min, inclusive: true, input });
      else if (NUL_OR_LONE_SURROGATE.test(input))
        context.issues.push({ code: 'invalid_format', format: 'text', input });
    })
    .meta({ minLength: min, maxLength: max });
}
