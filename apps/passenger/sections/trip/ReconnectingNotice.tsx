// Says that what she sees of the trip is the last that is known.
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Glyph } from '../../components/Glyph';
import { Txt } from '../../components/Txt';
import { useConnection } from '../../store/connection';
import { raised } from '../../themes/shadow';

export function ReconnectingNotice() {
  const { t } = useTranslation();
  if (useConnection(({ reachable, feedDown }) => reachable && !feedDown))
    return null;
  return (
    <View
      role="alert"
      style={raised}
      className="shrink flex-row items-center gap-2 rounded-full bg-warning-tint px-4"
    >
      <Glyph name="cloud-offline-outline" size={18} />
      <Txt kind="small" className="shrink">
        {t('trip.reconnecting')}
      </Txt>
    </View>
  );
}
