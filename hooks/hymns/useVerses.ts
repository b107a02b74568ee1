import { useMemo } from 'react';
import * as z from 'zod';

import { useStoredValue, useStoreUpdater } from '@/contexts/StorageContext';
import {
  listVisibleLayers,
  listVisibleVerses,
  TEXT_LAYERS,
  type TextLayer,
} from '@/domain/hymns/textLayers';
import type { HymnTexts } from '@/domain/hymns/verses';
import type { StoreDefinition } from '@/lib/storage/deviceStorage';

const HIDDEN_LAYERS_STORE: StoreDefinition<TextLayer[]> = {
  name: 'hiddenHymnTextLayers',
  schema: z.array(z.enum(TEXT_LAYERS)),
  initialState: [],
};

/** A hymn's verses in the layers that the user chose. The last visible layer cannot be hidden. */
export function useVerses(texts: HymnTexts) {
  const hiddenLayers = useStoredValue(HIDDEN_LAYERS_STORE, (layers) => layers);
  const updateHiddenLayers = useStoreUpdater(HIDDEN_LAYERS_STORE);
  const visibleLayers = listVisibleLayers(texts, hiddenLayers);
  const verses = useMemo(() => listVisibleVerses(texts, hiddenLayers), [texts, hiddenLayers]);

  function toggleLayer(layer: TextLayer) {
    const isVisible = visibleLayers.includes(layer);
    if (isVisible && visibleLayers.length === 1) return;
    const otherLayers = hiddenLayers.filter(
      (hiddenLayer) => hiddenLayer !== layer && !visibleLayers.includes(hiddenLayer),
    );
    updateHiddenLayers(() => (isVisible ? [...otherLayers, layer] : otherLayers));
  }

  return { verses, visibleLayers, toggleLayer };
}
