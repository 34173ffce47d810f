// A pin that stays still while the map moves, and the name of what is under it.
import type { LatLng, Place } from '@ohtli/contract';
import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListRow } from '../../components/ListRow';
import { FailureNotice } from '../../components/Notice';
import { Skeleton } from '../../components/Skeleton';
import { Txt } from '../../components/Txt';
import { MapInsets, PageMap } from '../../layout/MapPage';
import { useWhereabouts } from '../../store/whereabouts';
import { failureText } from '../../utils/failures';

export function PinMap({
  pin,
  onMoved,
}: {
  pin: LatLng;
  onMoved: (pin: LatLng) => void;
}) {
  const here = useWhereabouts(({ here }) => here);
  return (
    <>
      <PageMap frame={[pin]} frameKey="pin" me={here} onMoved={onMoved} />
      <View
        style={use(MapInsets)}
        className="pointer-events-none absolute inset-x-0 items-center justify-center"
      >
        {/* Raised by its own height, so that its tip is the centre. */}
        <View className="mb-12 h-12 items-center">
          <View className="h-8 w-8 rounded-full border-[11px] border-action bg-card" />
          <View className="w-[3px] flex-1 rounded-b bg-action" />
        </View>
      </View>
    </>
  );
}

interface Props {
  place?: Place;
  /** An address that she typed, whose number the map doesn't have. */
  typed?: Place;
  error: Error | null;
}

export function PinnedPlace({ place, typed, error }: Props) {
  const { t } = useTranslation();
  return (
    <>
      <View>
        <Txt kind="heading">{t('search.pinTitle')}</Txt>
        <Txt kind="secondary">
          {t(typed ? 'search.pinNumberHint' : 'search.pinHint')}
        </Txt>
      </View>
      {/* One height for every state, or the sheet would move the map. */}
      <View aria-live="polite" className="min-h-20 justify-center">
        {place && (
          <ListRow
            icon="location-outline"
            title={(typed ?? place).name}
            detail={typed ? place.name : place.address}
          />
        )}
        {!place &&
          (error ? (
            <FailureNotice text={failureText(error)} />
          ) : (
            <Skeleton count={1} />
          ))}
      </View>
    </>
  );
}
