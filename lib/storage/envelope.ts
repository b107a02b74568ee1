import * as z from 'zod';

/** Raise it when a stored shape changes incompatibly, and migrate older values in `decodeValue`. */
const FORMAT_VERSION = 1;

const envelopeSchema = z.object({ version: z.literal(FORMAT_VERSION), value: z.unknown() });

export function encodeValue(value: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, value });
}

/** Returns `undefined` when `text` is corrupt, has an unknown version or does not match `schema`. */
export function decodeValue<Value>(text: string, schema: z.ZodType<Value>): Value | undefined {
  try {
    return schema.parse(envelopeSchema.parse(JSON.parse(text)).value);
  } catch {
    return undefined;
  }
}
