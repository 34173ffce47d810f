// A query's data, or its loading, offline or error state.
import { Refused } from '@ohtli/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { failureText } from '../utils/failures';
import { Signpost } from './Signpost';
import { Skeleton } from './Skeleton';

interface Props<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'error'> & { refetch(): unknown };
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Data that is already there stays on screen when a refresh fails. */
export function Loaded<Data>({
  query,
  skeleton = <Skeleton />,
  children,
}: Props<Data>) {
  const { t } = useTranslation();
  if (query.data !== undefined) return children(query.data);
  if (!query.error) return skeleton;
  const answered = query.error instanceof Refused;
  return (
    <Signpost
      icon={answered ? 'alert' : 'cloud-offline-outline'}
      title={t(answered ? 'common.failed' : 'common.offline')}
      text={failureText(query.error)}
      action={{ label: t('common.retry'), onPress: query.refetch }}
    />
  );
}
