// Asks before she leaves a form with something typed in it.
import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DialogShell } from './DialogShell';

interface Props {
  form: { unsaved: boolean };
}

export function DiscardGuard({ form }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(form.unsaved, ({ data }) => setLeaving(data.action));
  if (!leaving) return null;

  const stay = () => setLeaving(undefined);
  const leave = () => {
    stay();
    navigation.dispatch(leaving);
  };
  return (
    <DialogShell
      title={t('common.discardTitle')}
      actions={[{ look: 'danger', label: t('common.discard'), onPress: leave }]}
      dismiss={{ label: t('common.keepWriting'), onPress: stay }}
    />
  );
}
