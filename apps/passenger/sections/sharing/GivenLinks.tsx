// The links that still work, whether each has been opened, and Revoke.
import type { ShareLink, Trip } from '@ohtli/contract';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { revokeShareLink, shareLinksQuery } from '../../api/share-links';
import { Capsule } from '../../components/Capsule';
import { ListRow } from '../../components/ListRow';
import { Loaded } from '../../components/Loaded';
import { Panel } from '../../components/Panel';
import { Skeleton } from '../../components/Skeleton';
import { Txt } from '../../components/Txt';
import { clockText } from '../../utils/city-time';
import { toastDone, toastFailure } from '../../utils/toast';

function LinkRow({ link, trip }: { link: ShareLink; trip: Trip }) {
  const { t } = useTranslation();
  const revoke = useMutation({
    mutationFn: revokeShareLink,
    onSuccess: () => toastDone(t('sharing.revoked')),
    onError: toastFailure,
  });
  const name = link.sentTo ?? t('sharing.link');
  const state = t(link.openedAt ? 'sharing.opened' : 'sharing.unopened');
  return (
    <ListRow
      icon={link.openedAt ? 'eye-outline' : 'link-outline'}
      title={name}
      detail={`${clockText(link.createdAt, trip.utcOffsetMin)} · ${state}`}
    >
      <Capsule
        label={t('sharing.revoke')}
        name={`${t('sharing.revoke')}: ${name}`}
        disabled={revoke.isPending}
        onPress={() => revoke.mutate(link)}
      />
    </ListRow>
  );
}

export function GivenLinks({ trip }: { trip: Trip }) {
  const { t } = useTranslation();
  const query = useQuery(shareLinksQuery(trip.id));
  const { refetch } = query;
  // A link's first opening raises the trip's version.
  useEffect(() => void refetch(), [refetch, trip.version]);

  return (
    <Panel title={t('sharing.liveLinks')} hint={t('sharing.expiry')}>
      <Loaded query={query} skeleton={<Skeleton count={1} />}>
        {(links) =>
          links.length > 0 ? (
            links.map((link) => (
              <LinkRow key={link.id} link={link} trip={trip} />
            ))
          ) : (
            <Txt kind="small">{t('sharing.noLinks')}</Txt>
          )
        }
      </Loaded>
    </Panel>
  );
}
