// Company accounts, and the companies that have asked for one.
import { addOutline } from 'ionicons/icons';
import { useTranslation } from 'react-i18next';
import { FilterBar, Finder } from '../../components/FilterBar';
import { Panel } from '../../components/Panel';
import { RecordTable } from '../../components/RecordTable';
import { useAddressChoice, useAddressText } from '../../hooks/useAddress';
import { usePagedReply } from '../../hooks/useReply';
import { PageTop } from '../../layout/PageParts';
import { momentText } from '../../utils/formats';
import { CompanyLeads } from './CompanyLeads';
import { OpenAccount } from './OpenAccount';

function Accounts({ q }: { q: string }) {
  const { t } = useTranslation();
  return (
    <Panel flush>
      <RecordTable
        source={usePagedReply('findCompanies', { q })}
        empty={t('companies.empty')}
        linkOf={({ id }) => id}
        columns={[
          {
            heading: t('companies.one'),
            cell: ({ name }) => <b className="font-semibold">{name}</b>,
          },
          {
            heading: t('companies.since'),
            cell: ({ createdAt }) => momentText(createdAt),
          },
          {
            heading: t('companies.employees'),
            numeric: true,
            cell: ({ employees }) => employees,
          },
        ]}
      />
    </Panel>
  );
}

export function CompaniesPage() {
  const { t } = useTranslation();
  const tabs = useAddressChoice('part', ['accounts', 'leads']);
  const showsAccounts = tabs.chosen === 'accounts';
  const [q, search] = useAddressText('q');
  return (
    <>
      <PageTop title={t('nav.companies')}>
        <OpenAccount look="primary" icon={addOutline} />
      </PageTop>
      <FilterBar {...tabs} labelOf={(part) => t(`companies.parts.${part}`)}>
        {showsAccounts && (
          <Finder label={t('companies.search')} text={q} onSearch={search} />
        )}
      </FilterBar>
      {showsAccounts ? <Accounts q={q} /> : <CompanyLeads />}
    </>
  );
}
