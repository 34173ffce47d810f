// When her trips are shared unasked, and with which contacts.
import { AUTO_SHARE_MODES, spacedPhone } from '@ohtli/contract';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { contactsQuery } from '../../api/account';
import { CapsuleChoice } from '../../components/Capsule';
import { Notice } from '../../components/Notice';
import { Panel } from '../../components/Panel';
import { ToggleRow } from '../../components/ToggleRow';
import { useSafetyChoices } from '../../hooks/useSafetyChoices';

function ChosenContacts() {
  const { t } = useTranslation();
  const { choices, change } = useSafetyChoices();
  const { data: contacts = [] } = useQuery(contactsQuery);
  const chosen = contacts
    .map(({ id }) => id)
    .filter((id) => choices?.autoShareContactIds.includes(id));

  function choose(id: string, on: boolean) {
    const others = chosen.filter((each) => each !== id);
    change({ autoShareContactIds: on ? [...others, id] : others });
  }

  return (
    <>
      {contacts.map(({ id, name, phone }) => (
        <ToggleRow
          key={id}
          title={name}
          detail={spacedPhone(phone)}
          on={chosen.includes(id)}
          onChange={(on) => choose(id, on)}
        />
      ))}
      {chosen.length === 0 && (
        <Notice
          look="warning"
          icon="alert-circle"
          text={t(
            contacts.length > 0 ? 'sharing.chooseSomeone' : 'sharing.addSomeone'
          )}
        />
      )}
    </>
  );
}

export function AutoShareChoice() {
  const { t } = useTranslation();
  const { choices, change } = useSafetyChoices();
  return (
    <Panel title={t('sharing.automatic')} hint={t('sharing.automaticHint')}>
      <CapsuleChoice
        label={t('sharing.automatic')}
        value={choices?.autoShare}
        onChange={(autoShare) => change({ autoShare })}
        options={AUTO_SHARE_MODES.map((value) => ({
          value,
          label: t(`sharing.modes.${value}`),
        }))}
      />
      {choices?.autoShare !== 'never' && <ChosenContacts />}
    </Panel>
  );
}
