// Ohtli's name and promise.
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BrandMark } from '../../components/BrandMark';
import { Pill } from '../../components/Pill';
import { Txt } from '../../components/Txt';

export function Masthead() {
  const { t } = useTranslation();
  return (
    <View className="grow items-center justify-center gap-1">
      <BrandMark size={88} />
      <Txt kind="display" tone="action" role="heading" className="mt-2">
        Ohtli
      </Txt>
      <Txt tone="muted" className="text-center">
        {t('signIn.promise')}
      </Txt>
      <View className="mt-4 flex-row flex-wrap justify-center gap-2">
        <Pill icon="people" label={t('signIn.followed')} />
        <Pill icon="leaf" label={t('ride.carbonNeutral')} />
      </View>
    </View>
  );
}
