// Companies that filled in the app's form.
import { useTranslation } from 'react-i18next';
import { Panel } from '../../components/Panel';
import { RecordTable } from '../../components/RecordTable';
import { TwoLines } from '../../components/TwoLines';
import { usePagedReply } from '../../hooks/useReply';
import { momentText, numberText } from '../../utils/formats';
import { OpenAccount } from './OpenAccount';

export function CompanyLeads() {
  const { t } = useTranslation();
  return (
    <Panel flush>
      <RecordTable
        source={usePagedReply('listLeads', {})}
        empty={t('companies.noLeads')}
        columns={[
          {
            heading: t('companies.one'),
            cell: (lead) => (
              <TwoLines
                main={lead.companyName}
                under={momentText(lead.createdAt)}
              />
            ),
          },
          {
            heading: t('companies.contact'),
            cell: ({ contactName, contactEmail }) => (
              <TwoLines
                main={contactName}
                under={
                  <a href={`mailto:${contactEmail}`} className="link">
                    {contactEmail}
                  </a>
                }
              />
            ),
          },
          {
            heading: t('companies.fleetSize'),
            numeric: true,
            cell: ({ fleetSize }) => numberText(fleetSize),
          },
          { cell: ({ companyName }) => <OpenAccount name={companyName} /> },
        ]}
      />
    </Panel>
  );
}
