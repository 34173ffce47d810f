// The live trip's row of actions: Share, Call, whatever it is given, Emergency.
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { safetyQuery } from '../../api/safety';
import { ActionTile } from '../../components/ActionTile';
import { useEmergency } from '../../hooks/useEmergency';
import { usePhoneApps } from '../../hooks/usePhoneApps';
import { useScreens } from '../../hooks/useScreens';
import { toastFailure } from '../../utils/toast';

interface Props {
  tripId: string;
  children?: ReactNode;
}

export function SafetyTiles({ tripId, children }: Props) {
  const { t } = useTranslation();
  const screens = useScreens();
  const { dial } = usePhoneApps();
  const safety = useQuery(safetyQuery);

  async function callDriver() {
    const { data, error } = safety.data ? safety : await safety.refetch();
    if (data) dial(data.relayPhone);
    else toastFailure(error);
  }

  return (
    <View className="flex-row gap-2">
      <ActionTile
        icon="share-social"
        label={t('sharing.share')}
        name={t('sharing.title')}
        onPress={() => screens.navigate('ShareTrip', { tripId })}
      />
      <ActionTile
        icon="call"
        label={t('safety.call')}
        name={t('safety.callDriver')}
        onPress={callDriver}
      />
      {children}
      <ActionTile
        danger
        icon="warning"
        label={t('safety.emergency')}
        onPress={useEmergency(tripId)}
      />
    </View>
  );
}
