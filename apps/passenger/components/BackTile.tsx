// The way back, on a white tile.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { GlyphButton } from './GlyphButton';

export function BackTile() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <GlyphButton
      tile
      icon="chevron-back"
      label={t('common.back')}
      onPress={navigation.goBack}
    />
  );
}
