// Every movement of a trip's money, with its time.
import { pesos, type LedgerKind, type LedgerLine } from '@ohtli/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { GlyphName } from '../../components/Glyph';
import { ListRow } from '../../components/ListRow';
import { Panel } from '../../components/Panel';
import { Txt } from '../../components/Txt';
import { serverNow } from '../../store/connection';
import { dayAndClockText } from '../../utils/city-time';
import { methodName } from '../../utils/labels';

const ICONS: Record<LedgerKind, GlyphName> = {
  held: 'lock-closed-outline',
  renewed: 'refresh',
  released: 'lock-open-outline',
  charged: 'card-outline',
  collected_cash: 'cash-outline',
  billed: 'briefcase-outline',
  owed: 'alert-circle-outline',
  deposited: 'swap-horizontal',
  waived: 'checkmark',
  refunded: 'arrow-undo-outline',
  refund_failed: 'alert-circle-outline',
};

interface Props {
  timeline: LedgerLine[];
  utcOffsetMin: number;
}

export function MoneyTimeline({ timeline, utcOffsetMin }: Props) {
  const { t } = useTranslation();
  if (timeline.length === 0) return null;
  const goesBack = timeline.some(
    ({ kind }) => kind === 'released' || kind === 'refunded'
  );
  return (
    <Panel title={t('payments.timeline')}>
      <View>
        {timeline.map(({ kind, amount, at, method }, index) => {
          const time = dayAndClockText(at, utcOffsetMin, serverNow());
          return (
            <ListRow
              key={index}
              icon={ICONS[kind]}
              title={t(`payments.entry.${kind}`)}
              detail={method ? `${time}\n${methodName(method)}` : time}
            >
              <Txt kind="strong">{pesos(amount)}</Txt>
            </ListRow>
          );
        })}
      </View>
      {goesBack && <Txt kind="secondary">{t('payments.bankDelay')}</Txt>}
    </Panel>
  );
}
