export function splitIntoChunks<TItem>(
  items: readonly TItem[],
  chunkSize: number,
): TItem[][] {
  const chunks: TItem[][] = [];
  for (let start = 0; start < items.length; start += chunkSize) {
    chunks.push(items.slice(start, start + chunkSize));
  }
  return chunks;
}
