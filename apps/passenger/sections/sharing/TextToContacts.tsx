// The server texts a link to any of her emergency contacts, or to them all.
import { spacedPhone, type Contact } from '@ohtli/contract';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { contactsQuery } from '../../api/account';
import { shareLinksQuery, textShareLinks } from '../../api/share-links';
import { ActionButton } from '../../components/ActionButton';
import { Capsule } from '../../components/Capsule';
import { ListRow } from '../../components/ListRow';
import { Loaded } from '../../components/Loaded';
import { Panel } from '../../components/Panel';
import { Pill } from '../../components/Pill';
import { Skeleton } from '../../components/Skeleton';
import { toastFailure } from '../../utils/toast';
import { NewContactDialog } from '../profile/NewContactDialog';

function Contacts({
  tripId,
  contacts,
}: {
  tripId: string;
  contacts: Contact[];
}) {
  const { t } = useTranslation();
  const { data: links = [] } = useQuery(shareLinksQuery(tripId));
  const send = useMutation({
    mutationFn: (ids: string[]) => textShareLinks(tripId, ids),
    onError: toastFailure,
  });
  const unsent = contacts
    .map(({ id }) => id)
    .filter((id) => links.every(({ contactId }) => contactId !== id));

  return (
    <>
      {contacts.map(({ id, name, phone }) => (
        <ListRow
          key={id}
          icon="person-outline"
          title={name}
          detail={spacedPhone(phone)}
        >
          <View>
            {unsent.includes(id) ? (
              <Capsule
                label={t('sharing.send')}
                name={t('sharing.sendTo', { name })}
                disabled={send.isPending}
                onPress={() => send.mutate([id])}
              />
            ) : (
              <Pill icon="checkmark" label={t('sharing.sent')} />
            )}
          </View>
        </ListRow>
      ))}
      {unsent.length > 1 && (
        <ActionButton
          look="secondary"
          label={t('sharing.sendToAll')}
          busy={send.isPending}
          onPress={() => send.mutate(unsent)}
        />
      )}
    </>
  );
}

export function TextToContacts({ tripId }: { tripId: string }) {
  const { t } = useTranslation();
  const [adding, setAdding] = useState(false);
  return (
    <Panel title={t('profile.contacts')} hint={t('sharing.contactsHint')}>
      <Loaded query={useQuery(contactsQuery)} skeleton={<Skeleton count={1} />}>
        {(contacts) =>
          contacts.length > 0 ? (
            <Contacts tripId={tripId} contacts={contacts} />
          ) : (
            <ActionButton
              look="secondary"
              icon="add"
              label={t('profile.addContact')}
              onPress={() => setAdding(true)}
            />
          )
        }
      </Loaded>
      {adding && <NewContactDialog onClose={() => setAdding(false)} />}
    </Panel>
  );
}
