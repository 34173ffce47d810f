// One payment method, as a radio button.
import type { ListedMethod, PaymentKind } from '@ohtli/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Glyph, RoundGlyph, type GlyphName } from '../../components/Glyph';
import { Tap } from '../../components/Tap';
import { Txt } from '../../components/Txt';
import { methodName } from '../../utils/labels';

export const METHOD_ICONS: Record<PaymentKind, GlyphName> = {
  card: 'card-outline',
  cash: 'cash-outline',
  paypal: 'logo-paypal',
  transfer: 'swap-horizontal',
  corporate: 'briefcase-outline',
};

interface Props {
  method: ListedMethod;
  chosen: boolean;
  onPress: () => void;
  /** Stands at the row's end. */
  children?: ReactNode;
}

export function MethodOption({ method, chosen, onPress, children }: Props) {
  const { t } = useTranslation();
  const { kind, label, approvedEachTime } = method;
  return (
    <View
      className={`flex-row items-center rounded-choice border ${chosen ? 'border-brand bg-tint' : 'border-line'}`}
    >
      <Tap
        role="radio"
        aria-checked={chosen}
        onPress={onPress}
        className="flex-1 flex-row items-center gap-3 py-2 pl-3"
      >
        <RoundGlyph
          name={METHOD_ICONS[kind]}
          className={chosen ? 'bg-card' : undefined}
        />
        <View className="flex-1">
          <Txt kind="strong" numberOfLines={2}>
            {methodName(method)}
          </Txt>
          <Txt kind="secondary" numberOfLines={2}>
            {t(`payments.how.${approvedEachTime ? 'approved' : kind}`, {
              label,
            })}
          </Txt>
        </View>
        <View className={children ? '' : 'pr-3'}>
          {chosen && <Glyph name="checkmark-circle" colour="action" />}
        </View>
      </Tap>
      {children}
    </View>
  );
}
