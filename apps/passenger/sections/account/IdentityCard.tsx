// Who is signed in. It opens her profile.
import { spacedPhone } from '@ohtli/contract';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { profileQuery } from '../../api/account';
import { Glyph } from '../../components/Glyph';
import { Tap } from '../../components/Tap';
import { Txt } from '../../components/Txt';
import { useScreens } from '../../hooks/useScreens';
import { raised } from '../../themes/shadow';

export function IdentityCard() {
  const { t } = useTranslation();
  const screens = useScreens();
  const { name = '', phone = '', email } = useQuery(profileQuery).data ?? {};
  return (
    <Tap
      onPress={() => screens.navigate('PersonalDetails')}
      style={raised}
      className="flex-row items-center gap-3 rounded-card bg-card p-4"
    >
      <View className="h-14 w-14 items-center justify-center rounded-full bg-action">
        <Txt kind="heading" role={undefined} tone="on-action">
          {[...name][0]?.toUpperCase()}
        </Txt>
      </View>
      <View className="flex-1">
        <Txt kind="lead" numberOfLines={2}>
          {name}
        </Txt>
        <Txt kind="secondary">{spacedPhone(phone)}</Txt>
        {!!email && (
          <Txt kind="secondary" numberOfLines={1}>
            {email}
          </Txt>
        )}
        <Txt kind="small" tone="action">
          {t('account.editProfile')}
        </Txt>
      </View>
      <Glyph name="chevron-forward" size={18} colour="muted" />
    </Tap>
  );
}
