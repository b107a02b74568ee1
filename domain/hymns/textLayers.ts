import { alignVerses, type HymnTexts, type Verse } from './verses';

export const TEXT_LAYERS = ['coptic', 'pronunciation', 'en', 'ar'] as const;
export type TextLayer = (typeof TEXT_LAYERS)[number];

const SOURCE_FIELDS: Record<TextLayer, keyof HymnTexts> = {
  coptic: 'textCoptic',
  pronunciation: 'textCoptic',
  en: 'textEn',
  ar: 'textAr',
};

export function listAvailableLayers(texts: HymnTexts): TextLayer[] {
  return TEXT_LAYERS.filter((layer) => texts[SOURCE_FIELDS[layer]] !== '');
}

/** A hymn that has only hidden layers shows them anyway, so that it is never blank. */
export function listVisibleLayers(texts: HymnTexts, hiddenLayers: TextLayer[]): TextLayer[] {
  const availableLayers = listAvailableLayers(texts);
  const chosenLayers = availableLayers.filter((layer) => !hiddenLayers.includes(layer));
  return chosenLayers.length > 0 ? chosenLayers : availableLayers;
}

export interface VisibleVerse extends Verse {
  layers: TextLayer[];
}

/** The verses that have something to show, each with its visible layers. */
export function listVisibleVerses(texts: HymnTexts, hiddenLayers: TextLayer[]): VisibleVerse[] {
  const visibleLayers = listVisibleLayers(texts, hiddenLayers);
  return alignVerses(texts)
    .map((verse) => ({
      ...verse,
      layers: listAvailableLayers(verse).filter((layer) => visibleLayers.includes(layer)),
    }))
    .filter((verse) => verse.layers.length > 0);
}
