// Her emergency contacts, to add and remove.
import { LIMITS, spacedPhone } from '@ohtli/contract';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { contactsQuery, removeContact } from '../../api/account';
import { ActionButton } from '../../components/ActionButton';
import { GlyphButton } from '../../components/GlyphButton';
import { ListRow } from '../../components/ListRow';
import { Loaded } from '../../components/Loaded';
import { Panel } from '../../components/Panel';
import { Skeleton } from '../../components/Skeleton';
import { toastFailure } from '../../utils/toast';
import { NewContactDialog } from './NewContactDialog';

export function EmergencyContacts() {
  const { t } = useTranslation();
  const [adding, setAdding] = useState(false);
  const remove = useMutation({
    mutationFn: removeContact,
    onError: toastFailure,
  });
  const limit = LIMITS.emergencyContacts;

  return (
    <Panel
      title={t('profile.contacts')}
      hint={t('profile.contactsHint', { limit })}
    >
      <Loaded query={useQuery(contactsQuery)} skeleton={<Skeleton count={1} />}>
        {(contacts) => (
          <>
            {contacts.map(({ id, name, phone }) => (
              <ListRow
                key={id}
                icon="person-outline"
                title={name}
                detail={spacedPhone(phone)}
              >
                <GlyphButton
                  icon="trash-outline"
                  label={t('profile.removeContact', { name })}
                  disabled={remove.isPending}
                  onPress={() => remove.mutate(id)}
                />
              </ListRow>
            ))}
            {contacts.length < limit && (
              <ActionButton
                look="secondary"
                icon="add"
                label={t('profile.addContact')}
                onPress={() => setAdding(true)}
              />
            )}
          </>
        )}
      </Loaded>
      {adding && <NewContactDialog onClose={() => setAdding(false)} />}
    </Panel>
  );
}
