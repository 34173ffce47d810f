// What an endpoint answers, cached by its name and input.
import type { InputOf, Paged, ReplyOf } from '@ohtli/contract';
import type { ConsoleName } from '@ohtli/contract/console';
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
} from '@tanstack/react-query';
import { askServer } from '../api/server';

export const ask = askServer as <Name extends ConsoleName>(
  name: Name,
  input: InputOf<Name>
) => Promise<ReplyOf<Name>>;

export const useReply = <Name extends ConsoleName>(
  name: Name,
  input: InputOf<Name>,
  refetching: {
    refetchInterval?: number;
    refetchIntervalInBackground?: boolean;
  } = {}
) =>
  useQuery({
    queryKey: [name, input],
    queryFn: () => ask(name, input),
    ...refetching,
  });

type RowOf<Name extends ConsoleName> =
  ReplyOf<Name> extends Paged<(infer Row)[]> ? Row : never;

/** A paged list as one array, which `fetchNextPage` makes longer. */
export const usePagedReply = <Name extends ConsoleName>(
  name: Name,
  input: InputOf<Name>
) =>
  useInfiniteQuery({
    queryKey: [name, input, 'pages'],
    queryFn: ({ pageParam: cursor }) =>
      ask(name, { ...input, cursor }) as Promise<Paged<RowOf<Name>[]>>,
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.next,
    select: ({ pages }) => pages.flatMap((page) => page.data),
    placeholderData: keepPreviousData,
  });
