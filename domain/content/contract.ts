import * as z from 'zod';

import { idSchema } from '../fields';
import { contentTypeSchema } from './contentTypes';
import { refusalSchema } from './refusal';

const itemSchema = z.looseObject({ id: idSchema });

export const saveItemContract = {
  name: 'saveItem',
  input: z.object({
    contentType: contentTypeSchema,
    item: itemSchema,
    /** The item as the editor loaded it, or `null` for a new one. */
    baseItem: itemSchema.nullable(),
  }),
  output: z.discriminatedUnion('status', [
    z.object({ status: z.literal('saved') }),
    z.object({ status: z.literal('refused'), refusal: refusalSchema }),
    /** The stored item differs from `baseItem`. Sending it as `baseItem` replaces it. */
    z.object({ status: z.literal('conflict'), storedItem: itemSchema.nullable() }),
  ]),
};

const usageSchema = z.object({
  source: contentTypeSchema.or(z.literal('threads')),
  count: z.int(),
  exampleTitle: z.string(),
});
export type Usage = z.infer<typeof usageSchema>;

export const itemKeySchema = z.object({ contentType: contentTypeSchema, id: idSchema });

export const deleteItemContract = {
  name: 'deleteItem',
  input: itemKeySchema,
  /** The item was deleted when `usages` is empty. */
  output: z.object({ usages: z.array(usageSchema) }),
};
