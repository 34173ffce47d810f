// What her bank's app will ask her for, each ready to copy.
import { decimalPesos, exactPesos, type Due } from '@ohtli/contract';
import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Capsule } from '../../components/Capsule';
import { Txt } from '../../components/Txt';
import { toastDone } from '../../utils/toast';

interface Props {
  label: string;
  /** As a bank's form takes it. */
  value: string;
  shown?: string;
}

function CopyRow({ label, value, shown = value }: Props) {
  const { t } = useTranslation();
  async function copy() {
    if (await setStringAsync(value)) toastDone(t('payments.copied', { label }));
  }
  return (
    <View className="flex-row items-center gap-2 border-t border-line pt-3">
      <View className="flex-1">
        <Txt kind="label">{label}</Txt>
        <Txt kind="strong" selectable>
          {shown}
        </Txt>
      </View>
      <Capsule
        label={t('payments.copy')}
        name={`${t('payments.copy')} ${label}`}
        onPress={copy}
      />
    </View>
  );
}

export function TransferInstructions({ due }: { due: Due }) {
  const { t } = useTranslation();
  const { clabe, beneficiary, reference } = due.transfer;
  return (
    <>
      <Txt kind="secondary">{t('payments.transferHint')}</Txt>
      <CopyRow label="CLABE" value={clabe} />
      <CopyRow label={t('payments.beneficiary')} value={beneficiary} />
      <CopyRow
        label={t('payments.amount')}
        value={decimalPesos(due.amount)}
        shown={exactPesos(due.amount)}
      />
      <CopyRow label={t('payments.reference')} value={reference} />
    </>
  );
}
