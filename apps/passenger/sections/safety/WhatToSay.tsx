// What a 911 dispatcher will ask her.
import { coordinatesText, type Trip } from '@ohtli/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Panel } from '../../components/Panel';
import { Txt } from '../../components/Txt';
import { useWhereabouts } from '../../store/whereabouts';

export function WhatToSay({ trip: { driver, dropoff } }: { trip: Trip }) {
  const { t } = useTranslation();
  const { here } = useWhereabouts();
  const facts = [
    ['plate', driver?.plate],
    ['vehicle', driver && `${driver.vehicleMake} ${driver.vehicleColor}`],
    ['driver', driver?.name],
    ['position', here && coordinatesText(here)],
    ['destination', dropoff.address],
  ] as const;
  return (
    <Panel title={t('safety.whatToSay')}>
      {facts
        .filter(([, value]) => value)
        .map(([fact, value]) => (
          <View key={fact} accessible className="flex-row items-baseline gap-3">
            <Txt kind="secondary">{t(`safety.facts.${fact}`)}</Txt>
            <Txt kind="strong" className="flex-1 text-right">
              {value}
            </Txt>
          </View>
        ))}
    </Panel>
  );
}
