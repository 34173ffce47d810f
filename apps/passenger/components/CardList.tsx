// A list of cards that refreshes on a pull, and loads more as its end nears.
import { FlashList } from '@shopify/flash-list';
import type {
  UseInfiniteQueryResult,
  UseQueryResult,
} from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { failureText } from '../utils/failures';
import { ActionButton } from './ActionButton';
import { Loaded } from './Loaded';
import { FailureNotice } from './Notice';
import { OfflineNotice } from './OfflineNotice';
import { Skeleton } from './Skeleton';

const CARD_HEIGHT = 150;

interface Props<Item> {
  query: UseInfiniteQueryResult<Item[]> | UseQueryResult<Item[]>;
  card: (item: Item) => ReactElement;
  empty: ReactElement;
  /** Scrolls with the list. */
  header?: ReactElement;
}

function NextPage({ query }: { query: UseInfiniteQueryResult<unknown> }) {
  const { t } = useTranslation();
  if (!query.hasNextPage) return null;
  if (!query.error || query.isFetching)
    return <Skeleton count={1} height={CARD_HEIGHT} />;
  return (
    <View className="gap-2">
      <FailureNotice text={failureText(query.error)} />
      <ActionButton
        look="secondary"
        label={t('common.retry')}
        onPress={query.fetchNextPage}
      />
    </View>
  );
}

export function CardList<Item extends { id: string }>({
  query,
  card,
  empty,
  header,
}: Props<Item>) {
  const { t } = useTranslation();
  const [pulled, setPulled] = useState(false);
  const paged = 'fetchNextPage' in query ? query : undefined;

  async function refresh() {
    setPulled(true);
    await query.refetch();
    setPulled(false);
  }

  async function loadMore() {
    if (!paged?.hasNextPage) return;
    // Asked during a refresh, it would either cancel that or be dropped.
    if (paged.isRefetching) await paged.refetch({ cancelRefetch: false });
    await paged.fetchNextPage({ cancelRefetch: false });
  }

  return (
    <FlashList
      data={query.data}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <View className="px-5 pb-3">{card(item)}</View>}
      // A new item at the top should be seen, not scrolled past.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshing={pulled}
      onRefresh={refresh}
      onEndReached={loadMore}
      ListHeaderComponent={
        <View className="gap-3 px-5 pb-4 pt-2">
          <OfflineNotice text={t('common.lastSaved')} />
          {header}
        </View>
      }
      ListEmptyComponent={
        <View className="px-5">
          <Loaded query={query} skeleton={<Skeleton height={CARD_HEIGHT} />}>
            {() => empty}
          </Loaded>
        </View>
      }
      ListFooterComponent={
        <View className="px-5 pb-4">{paged && <NextPage query={paged} />}</View>
      }
    />
  );
}
