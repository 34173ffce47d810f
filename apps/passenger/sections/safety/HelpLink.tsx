// Opens Emergency without raising it. A driver can end a trip with her aboard.
import { isParcel, type Trip } from '@ohtli/contract';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { useScreens } from '../../hooks/useScreens';

export function HelpLink({ trip }: { trip: Trip }) {
  const { t } = useTranslation();
  const screens = useScreens();
  if (isParcel(trip)) return null;
  return (
    <ActionButton
      look="link"
      icon="shield-outline"
      label={t('safety.notSafe')}
      onPress={() => screens.navigate('Emergency', { tripId: trip.id })}
    />
  );
}
