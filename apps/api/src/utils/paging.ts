// One page of a list whose cursor is the id of the last item shown.
import { LIMITS, type Paged } from '@ohtli/contract';

export async function onePage<Item extends { id: string }>(
  read: (size: number) => Promise<Item[]>
): Promise<Paged<Item[]>> {
  // One more than a page tells whether another page follows.
  const items = await read(LIMITS.pageSize + 1);
  const data = items.slice(0, LIMITS.pageSize);
  const last = items.length > data.length ? data.at(-1) : undefined;
  return { data, next: last?.id ?? null };
}
