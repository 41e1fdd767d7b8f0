import { set, type FieldErrors, type FieldValues, type Resolver } from 'react-hook-form';
import type * as z from 'zod';

/**
 * Validates a form with `schema`. `@hookform/resolvers` is not used, because Metro resolves it to
 * its CommonJS build, which adds a second copy of react-hook-form to the bundle.
 */
export function createZodResolver<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
): Resolver<Input, unknown, Output> {
  return (values) => {
    const result = schema.safeParse(values);
    if (result.success) return { values: result.data, errors: {} };

    const errors: FieldErrors<Input> = {};
    for (const { path, code, message } of result.error.issues) {
      set(errors, path.join('.'), { type: code, message });
    }
    return { values: {}, errors };
  };
}
