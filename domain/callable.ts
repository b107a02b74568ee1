import type * as z from 'zod';

/** The name and schemas of one callable function, shared by the app and the server. */
export interface CallableContract<
  Input extends z.ZodType = z.ZodType,
  Output extends z.ZodType = z.ZodType,
> {
  name: string;
  input: Input;
  output: Output;
}

export const FUNCTIONS_REGION = 'europe-west1';
