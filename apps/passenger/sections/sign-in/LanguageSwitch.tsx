// Offers the other language, named in that language.
import { View } from 'react-native';
import { Capsule } from '../../components/Capsule';
import { useAppLanguage } from '../../hooks/useAppLanguage';
import { LANGUAGE_NAMES } from '../../translations';

export function LanguageSwitch() {
  const { language, choose } = useAppLanguage();
  const other = language === 'es' ? 'en' : 'es';
  return (
    <View className="items-end">
      <Capsule
        icon="language"
        label={LANGUAGE_NAMES[other]}
        onPress={() => choose(other)}
      />
    </View>
  );
}
