import type { FastifySchemaCompiler } from 'fastify';
import type { z } from 'zod';
import { ApiError } from './ApiError';

const UNIT_BY_ORIGIN: Record<string, string | undefined> = {
  array: 'item',
  string: 'character',
};

function describeBound(
  origin: string,
  relation: string,
  bound: number | bigint,
): string {
  const unit = UNIT_BY_ORIGIN[origin];
  const quantity = `${relation} ${bound.toLocaleString('en-US')}`;
  return unit
    ? `must have ${quantity} ${unit}${bound === 1 ? '' : 's'}`
    : `must be ${quantity}`;
}

function describeProblem(issue: z.core.$ZodRawIssue): string {
  if (issue.input === undefined) {
    return 'is required';
  }
  switch (issue.code) {
    case 'too_big':
      return describeBound(
        issue.origin,
        issue.inclusive ? 'at most' : 'less than',
        issue.maximum,
      );
    case 'too_small':
      return describeBound(
        issue.origin,
        issue.inclusive ? 'at least' : 'more than',
        issue.minimum,
      );
    case 'invalid_value':
      return `must be ${issue.values.join(' or ')}`;
    default:
      return 'is not valid';
  }
}

/** zod calls this only for an issue whose schema has no message of its own. */
function describeIssue(issue: z.core.$ZodRawIssue): string {
  return issue.path?.length
    ? `The field "${issue.path.join('.')}" ${describeProblem(issue)}.`
    : 'The request body must be a JSON object.';
}

export const compileValidator: FastifySchemaCompiler<z.ZodType> =
  ({ schema }) =>
  input => {
    const result = schema.safeParse(input, { error: describeIssue });
    if (result.success) {
      return { value: result.data };
    }
    const [{ message }] = result.error.issues;
    return { error: new ApiError('invalid_input', message) };
  };
