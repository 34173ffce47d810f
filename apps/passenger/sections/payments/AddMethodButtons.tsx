// "Add a card" and "Link PayPal", where the server can take them.
import type { PaymentKind } from '@ohtli/contract';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { addableKindsQuery, addPayMethod } from '../../api/payments';
import { ActionButton } from '../../components/ActionButton';
import { FailureNotice } from '../../components/Notice';
import { failureText } from '../../utils/failures';

interface Props {
  kinds: readonly PaymentKind[];
  onAdded: (id: string) => void;
}

export function AddMethodButtons({ kinds, onAdded }: Props) {
  const { t } = useTranslation();
  const { data: addable = [] } = useQuery(addableKindsQuery);
  const adding = useMutation({
    mutationFn: addPayMethod,
    onSuccess: (method) => method && onAdded(method.id),
  });

  return (
    <>
      <FailureNotice text={adding.error && failureText(adding.error)} />
      <View className="items-start">
        {addable
          .filter((kind) => kinds.includes(kind))
          .map((kind) => (
            <ActionButton
              key={kind}
              look="link"
              icon="add-circle-outline"
              label={t(`payments.add.${kind}`)}
              busy={adding.isPending && adding.variables === kind}
              disabled={adding.isPending}
              onPress={() => adding.mutate(kind)}
            />
          ))}
      </View>
    </>
  );
}
