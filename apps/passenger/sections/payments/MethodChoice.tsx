// Her methods to choose from, and the ways to add one. A new one is chosen.
import {
  isProcessed,
  PAYMENT_KINDS,
  type PaymentKind,
  type PayMethod,
} from '@ohtli/contract';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { payMethodsQuery } from '../../api/payments';
import { GlyphButton } from '../../components/GlyphButton';
import { Loaded } from '../../components/Loaded';
import { Skeleton } from '../../components/Skeleton';
import { methodName } from '../../utils/labels';
import { AddMethodButtons } from './AddMethodButtons';
import { MethodOption } from './MethodOption';

interface Props {
  kinds?: readonly PaymentKind[];
  chosenId?: string;
  onChoose: (id: string) => void;
  onRemove?: (method: PayMethod) => void;
}

export function MethodChoice({
  kinds = PAYMENT_KINDS,
  chosenId,
  onChoose,
  onRemove,
}: Props) {
  const { t } = useTranslation();
  // Her employer can link or unlink her at any time.
  const query = useQuery({ ...payMethodsQuery, staleTime: 0 });
  return (
    <Loaded query={query} skeleton={<Skeleton height={60} />}>
      {(methods) => (
        <View className="gap-2">
          <View
            role="radiogroup"
            aria-label={t('ride.payMethod')}
            className="gap-2"
          >
            {methods
              .filter(({ kind }) => kinds.includes(kind))
              .map((method) => (
                <MethodOption
                  key={method.id}
                  method={method}
                  chosen={method.id === chosenId}
                  onPress={() => onChoose(method.id)}
                >
                  {onRemove && isProcessed(method.kind) && (
                    <GlyphButton
                      icon="trash-outline"
                      label={t('payments.removeNamed', {
                        name: methodName(method),
                      })}
                      onPress={() => onRemove(method)}
                    />
                  )}
                </MethodOption>
              ))}
          </View>
          <AddMethodButtons kinds={kinds} onAdded={onChoose} />
        </View>
      )}
    </Loaded>
  );
}
