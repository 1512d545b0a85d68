const MAX_PAGE_SIZE = 200;

export interface Page<Item> {
  items: Item[];
  nextCursor?: string | null;
}

/** Fetches a whole list. For lists that are bounded in practice, such as a group's members. */
export async function fetchAllPages<Item>(
  fetchPage: (query: { cursor?: string; limit: number }) => Promise<{ data: Page<Item> }>,
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const { data } = await fetchPage({ cursor, limit: MAX_PAGE_SIZE });
    items.push(...data.items);
    cursor = data.nextCursor ?? undefined;
  } while (cursor);
  return items;
}
