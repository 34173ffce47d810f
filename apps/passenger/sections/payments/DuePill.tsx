// How an amount that she has yet to pay stands.
import type { Due } from '@ohtli/contract';
import { useTranslation } from 'react-i18next';
import { Pill } from '../../components/Pill';

export function DuePill({ due }: { due: Due }) {
  const { t } = useTranslation();
  const owed = due.state === 'owed';
  return (
    <Pill
      look={owed ? 'bad' : 'waiting'}
      icon={owed ? 'alert-circle' : 'time-outline'}
      label={t(`payments.due.${due.state}`)}
    />
  );
}
