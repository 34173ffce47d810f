// A paged list that is kept on the phone, and read as one array.
import type { Paged } from '@ohtli/contract';
import { infiniteQueryOptions, type InfiniteData } from '@tanstack/react-query';
import { kept } from './cache';

export const allItems = <Item>({ pages }: InfiniteData<Paged<Item[]>>) =>
  pages.flatMap(({ data }) => data);

export const pagedQuery = <Item>(
  queryKey: string[],
  read: (cursor?: string) => Promise<Paged<Item[]>>
) =>
  infiniteQueryOptions({
    ...kept,
    queryKey,
    // Not undefined, which would come back from the phone's storage as null.
    initialPageParam: '',
    queryFn: ({ pageParam }) => read(pageParam || undefined),
    getNextPageParam: ({ next }) => next,
    select: allItems<Item>,
  });
