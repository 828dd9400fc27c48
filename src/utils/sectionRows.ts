export type SectionRow<Item> =
  | { type: 'heading'; key: string; title: string }
  | { type: 'item'; key: string; item: Item };

interface SectionAccessors<Item> {
  getKey(item: Item): string;
  getSection(item: Item): { key: string; title: string };
}

/**
 * Inserts a heading row before each run of items with the same section key.
 * `items` must already be sorted by section.
 */
export function buildSectionRows<Item>(
  items: Item[],
  { getKey, getSection }: SectionAccessors<Item>,
): SectionRow<Item>[] {
  const rows: SectionRow<Item>[] = [];
  let previousSectionKey: string | null = null;
  for (const item of items) {
    const section = getSection(item);
    if (section.key !== previousSectionKey) {
      rows.push({ type: 'heading', ...section });
      previousSectionKey = section.key;
    }
    rows.push({ type: 'item', key: getKey(item), item });
  }
  return rows;
}
