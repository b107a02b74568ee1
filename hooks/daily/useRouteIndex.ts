import { router, useLocalSearchParams } from 'expo-router';

/** The item that the route's `index` parameter selects, or the first one, and the item after it. */
export function useRouteIndex<Item>(items: Item[]) {
  const requestedIndex = Number(useLocalSearchParams().index);
  const index = items[requestedIndex] ? requestedIndex : 0;
  return {
    index,
    item: items[index],
    nextItem: items[index + 1],
    openNextItem: () => router.setParams({ index: index + 1 }),
  };
}
