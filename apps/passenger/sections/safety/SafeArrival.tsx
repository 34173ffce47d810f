// "Llegué bien": her watchers have only the driver's word until she taps it.
import { isParcel, type Trip } from '@ohtli/contract';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { confirmSafeArrival } from '../../api/safety';
import { ActionButton } from '../../components/ActionButton';
import { Txt } from '../../components/Txt';
import { toastDone, toastFailure } from '../../utils/toast';

export function SafeArrival({ trip }: { trip: Trip }) {
  const { t } = useTranslation();
  const confirm = useMutation({
    mutationFn: confirmSafeArrival,
    onSuccess: () => toastDone(t('safety.arrivalTold')),
    onError: toastFailure,
  });
  const isAwaited = trip.completedAt && trip.sharedAt && !trip.arrivedSafelyAt;
  if (!isAwaited || isParcel(trip)) return null;

  return (
    <View className="gap-3 rounded-card border border-brand bg-tint p-4">
      <View>
        <Txt kind="strong">{t('safety.someoneFollows')}</Txt>
        <Txt kind="secondary" tone="ink">
          {t('safety.tellThem')}
        </Txt>
      </View>
      <ActionButton
        label={t('safety.arrivedSafely')}
        busy={confirm.isPending}
        onPress={() => confirm.mutate(trip.id)}
      />
    </View>
  );
}
