// Where she went lately, one tap from going there again.
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { recentPlacesQuery } from '../../api/places';
import { ListRow } from '../../components/ListRow';
import { Skeleton } from '../../components/Skeleton';
import { Txt } from '../../components/Txt';
import { useStopChoice } from '../../hooks/useStopChoice';
import type { Stop } from '../../types/routes';

export function RecentPlaces({ stop, most }: { stop: Stop; most?: number }) {
  const { t } = useTranslation();
  const { choosePoint } = useStopChoice(stop);
  const { data: places = [], isPending } = useQuery(recentPlacesQuery);

  if (isPending) return <Skeleton count={1} />;
  if (places.length === 0)
    return (
      <Txt kind="secondary" className="py-2">
        {t('search.tip')}
      </Txt>
    );
  return places
    .slice(0, most)
    .map((point) => (
      <ListRow
        key={point.address}
        icon="time-outline"
        title={point.address}
        onPress={() => choosePoint(point)}
      />
    ));
}
