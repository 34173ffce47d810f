// What is left to pay for one trip, and the ways to pay it.
import { pesos, type Due } from '@ohtli/contract';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { addableKindsQuery } from '../../api/payments';
import { ActionButton } from '../../components/ActionButton';
import { Panel } from '../../components/Panel';
import { Txt } from '../../components/Txt';
import { DuePill } from './DuePill';
import { PayDueDialog } from './PayDueDialog';
import { TransferInstructions } from './TransferInstructions';

interface Props {
  due: Due;
  /** In a list, this says which trip it is, and the card starts folded. */
  when?: string;
}

export function DueCard({ due, when }: Props) {
  const { t } = useTranslation();
  const owed = due.state === 'owed';
  const takesCards = !!useQuery(addableKindsQuery).data?.length;
  const [choosing, setChoosing] = useState(false);
  const [unfolded, setUnfolded] = useState(due.state === 'expected' && !when);
  const amount = pesos(due.amount);

  const byTransfer = unfolded ? (
    <TransferInstructions due={due} />
  ) : (
    <ActionButton
      look="secondary"
      label={t('payments.payByTransfer')}
      onPress={() => setUnfolded(true)}
    />
  );

  return (
    <Panel>
      <View className="flex-row items-center gap-3">
        <View aria-live="polite" className="flex-1 gap-1">
          <DuePill due={due} />
          {when !== undefined && <Txt kind="secondary">{when}</Txt>}
        </View>
        <Txt kind="lead">{amount}</Txt>
      </View>
      {owed && takesCards && (
        <ActionButton
          label={t('payments.pay', { amount })}
          onPress={() => setChoosing(true)}
        />
      )}
      {due.state !== 'paying' && byTransfer}
      {choosing && (
        <PayDueDialog due={due} onClose={() => setChoosing(false)} />
      )}
    </Panel>
  );
}
