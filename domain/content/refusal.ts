import * as z from 'zod';

/** Why an item or an imported row was not saved. */
export const refusalSchema = z.object({
  reason: z.enum([
    'required',
    'invalid',
    'tooLong',
    'ambiguousDate',
    'ambiguousNumber',
    'ambiguousDuration',
    'insecureMedia',
    'unknownReference',
    'ambiguousReference',
    'overlappingSlot',
    'publishedReport',
    'repeatedRow',
    'extraCells',
  ]),
  field: z.string().default(''),
  /** The offending value, the title of the overlapped show, or the number of the repeated row. */
  value: z.string().default(''),
});
export type Refusal = z.infer<typeof refusalSchema>;

export class RefusalError extends Error {
  readonly refusal: Refusal;

  constructor(reason: Refusal['reason'], field = '', value = '') {
    super(`Refused with reason ${reason}: field "${field}", value "${value}"`);
    this.refusal = { reason, field, value: value.slice(0, 100) };
  }
}

export function getRefusalReason({ issues: [issue] }: z.ZodError): Refusal['reason'] {
  return issue?.code === 'too_big' && issue.origin === 'string' ? 'tooLong' : 'invalid';
}

/** Runs `action` and returns its result or its refusal. Any other error is thrown. */
export function catchRefusal<Result>(
  action: () => Result,
): { result: Result } | { refusal: Refusal } {
  try {
    return { result: action() };
  } catch (error) {
    if (error instanceof RefusalError) return { refusal: error.refusal };
    throw error;
  }
}
