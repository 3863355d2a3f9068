import { toNestErrors } from '@hookform/resolvers';
import { type DefaultValues, type FieldError, type FieldValues, type Resolver, useForm } from 'react-hook-form';
import type { z } from 'zod';
import { translateIssue } from '@/utils/translateIssue';

/** The schemas' own messages are technical English, so this resolver translates each issue. */
function createResolver<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
): Resolver<Input, unknown, Output> {
  return (values, _context, options) => {
    const result = schema.safeParse(values, { reportInput: true });
    if (result.success) {
      return { values: result.data, errors: {} };
    }
    const errors: Record<string, FieldError> = {};
    for (const issue of result.error.issues) {
      errors[issue.path.join('.')] ??= { type: issue.code, message: translateIssue(issue) };
    }
    return { values: {}, errors: toNestErrors<Input>(errors, options) };
  };
}

/** A form that validates with the schema that the server applies to the same input. */
export function useSchemaForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<NoInfer<Input>>,
) {
  return useForm<Input, unknown, Output>({ resolver: createResolver(schema), defaultValues });
}
