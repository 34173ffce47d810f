// The city's notice about masks and cleaning.
import type { ServiceCity } from '@ohtli/contract';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useAppLanguage } from '../../hooks/useAppLanguage';

export function SafetyNotice({ city }: { city: ServiceCity }) {
  const { t } = useTranslation();
  const { language } = useAppLanguage();
  return (
    <Notice
      look="info"
      icon="medkit-outline"
      title={t('ride.safety')}
      text={city.safetyNotice?.[language] ?? t('ride.safetyNotice')}
    />
  );
}
