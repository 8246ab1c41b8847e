export interface Section<Item> {
  title: string;
  data: Item[];
}

/** Groups `items` by title. The sections and their items keep the order of `items`. */
export function groupIntoSections<Item>(
  items: readonly Item[],
  getTitle: (item: Item) => string,
): Section<Item>[] {
  const sectionsByTitle = new Map<string, Section<Item>>();
  for (const item of items) {
    const title = getTitle(item);
    const section = sectionsByTitle.get(title) ?? { title, data: [] };
    section.data.push(item);
    sectionsByTitle.set(title, section);
  }
  return [...sectionsByTitle.values()];
}
