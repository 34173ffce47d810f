// The PIN that she tells the driver, until she is aboard.
import type { Trip } from '@ohtli/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Glyph } from '../../components/Glyph';
import { Txt } from '../../components/Txt';

export function BoardingPin({ trip }: { trip: Trip }) {
  const { t } = useTranslation();
  if (!trip.boardingPin || trip.inProgressAt) return null;
  return (
    <View
      accessible
      className="flex-row items-center gap-3 rounded-choice bg-tint px-4 py-2.5"
    >
      <Glyph name="shield-checkmark" colour="action" />
      <Txt className="flex-1">{t('safety.sayPin')}</Txt>
      {/* Spaced, so that a screen reader says each digit. */}
      <Txt kind="lead">{[...trip.boardingPin].join(' ')}</Txt>
    </View>
  );
}
