// A call for help from her own phone, for when there is signal but no data.
import { coordinatesText, spacedPhone, type Trip } from '@ohtli/contract';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { contactsQuery } from '../../api/account';
import { standbyLinkQuery } from '../../api/share-links';
import { Glyph } from '../../components/Glyph';
import { ListRow } from '../../components/ListRow';
import { Panel } from '../../components/Panel';
import { usePhoneApps } from '../../hooks/usePhoneApps';
import { useWhereabouts } from '../../store/whereabouts';

export function ReadyWrittenText({ trip: { id, driver } }: { trip: Trip }) {
  const { t } = useTranslation();
  const { draftText } = usePhoneApps();
  const { here } = useWhereabouts();
  const { data: contacts = [] } = useQuery(contactsQuery);
  const { data: link } = useQuery(standbyLinkQuery(id));

  const body = [
    t('safety.text.help'),
    driver && t('safety.text.vehicle', driver),
    here && t('safety.text.position', { position: coordinatesText(here) }),
    link?.url,
  ]
    .filter(Boolean)
    .join(' ');
  const anyone = { name: t('safety.chooseRecipient'), phone: '' };

  return (
    <Panel title={t('safety.textForHelp')} hint={t('safety.textHint')}>
      {[...contacts, anyone].map(({ name, phone }) => (
        <ListRow
          key={phone}
          icon="chatbubble-outline"
          title={name}
          detail={spacedPhone(phone)}
          onPress={() => draftText(phone, body)}
        >
          <Glyph name="chevron-forward" colour="muted" />
        </ListRow>
      ))}
    </Panel>
  );
}
