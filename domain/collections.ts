/** Splits `items` into consecutive arrays of at most `chunkSize` items. */
export function splitIntoChunks<Item>(items: readonly Item[], chunkSize: number): Item[][] {
  const chunkCount = Math.ceil(items.length / chunkSize);
  return Array.from({ length: chunkCount }, (_, index) =>
    items.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}

/** Splits `items` into batches that respect both limits. An oversized item is a batch of its own. */
export function splitIntoBatches<Item>(
  items: readonly Item[],
  limits: { maxItemCount: number; maxJsonLength: number },
): Item[][] {
  const batches: { items: Item[]; jsonLength: number }[] = [];
  for (const item of items) {
    const jsonLength = JSON.stringify(item).length;
    const batch = batches.at(-1);
    if (
      batch &&
      batch.items.length < limits.maxItemCount &&
      batch.jsonLength + jsonLength <= limits.maxJsonLength
    ) {
      batch.items.push(item);
      batch.jsonLength += jsonLength;
    } else {
      batches.push({ items: [item], jsonLength });
    }
  }
  return batches.map((batch) => batch.items);
}
