import { readWith } from '../../protocol/problems.js';
import { invalid } from './errors.js';

/** Lets a route declare zod schemas. */
export const validatorCompiler =
  ({ schema }) =>
  input => {
    const { value, problems } = readWith(schema, input);
    return problems ? { error: invalid(problems) } : { value };
  };
