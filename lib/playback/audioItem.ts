import * as z from 'zod';

import { GRADIENTS, type GradientName } from '@/constants/colors';
import type { Language } from '@/domain/fields';

const localizedTextSchema = z.object({ ar: z.string(), en: z.string() });

/** What a list needs to show an item without the network. */
export const itemFields = {
  id: z.string(),
  url: z.string(),
  title: localizedTextSchema,
  /** The speaker, station or cantor. */
  subtitle: localizedTextSchema,
  // A stored item stays readable when its gradient is removed from the theme.
  gradient: z
    .enum(Object.keys(GRADIENTS) as GradientName[])
    .optional()
    .catch(undefined),
  /** The item's own screen. */
  route: z.string().optional(),
};

export const audioItemSchema = z.object({
  ...itemFields,
  /** A `station` is live. A `clip` has no saved position, favourite or download. */
  kind: z.enum(['sermon', 'episode', 'station', 'recording', 'clip']),
  /** Shown at the top of the full player, such as the series and part. */
  caption: localizedTextSchema.optional(),
  /** The length according to the catalogue. */
  durationSec: z.number().optional(),
  series: z.object({ id: z.string(), index: z.number() }).optional(),
});
export type AudioItem = z.infer<typeof audioItemSchema>;

export interface ItemReference {
  kind: string;
  id: string;
}

export function buildLocalizedText(getText: (language: Language) => string) {
  return { ar: getText('ar'), en: getText('en') };
}

export function getItemKey({ kind, id }: ItemReference): string {
  return `${kind}-${id}`;
}

export function isSameItem(first: ItemReference | undefined, second: ItemReference | undefined) {
  return first !== undefined && first.kind === second?.kind && first.id === second.id;
}

export function excludeItem(items: AudioItem[], excludedItem: AudioItem): AudioItem[] {
  return items.filter((item) => !isSameItem(item, excludedItem));
}

/** Whether the item is a file of the catalogue, which can be a favourite or a download. */
export function canBeSaved({ kind }: AudioItem): boolean {
  return kind !== 'station' && kind !== 'clip';
}

export function isLiveItem(item: AudioItem): boolean {
  return item.kind === 'station';
}

/** The `itemType` under which the position is saved, or `undefined` if it is not saved. */
export function getPositionType({ kind }: ItemReference): 'sermon' | 'episode' | undefined {
  return kind === 'sermon' || kind === 'episode' ? kind : undefined;
}
