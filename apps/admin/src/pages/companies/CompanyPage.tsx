// One company: who rides on its account, and its trips for a month.
import type { ListedCompany } from '@ohtli/contract/console';
import { personAddOutline } from 'ionicons/icons';
import { useTranslation } from 'react-i18next';
import { Finder } from '../../components/FilterBar';
import { LineField } from '../../components/form/fields';
import { FormButton } from '../../components/form/FormButton';
import { Loaded } from '../../components/Loaded';
import { Panel } from '../../components/Panel';
import { RecordTable } from '../../components/RecordTable';
import { PassengerLines } from '../../components/trip-parts';
import { useAddressText, useRouteId } from '../../hooks/useAddress';
import { usePagedReply, useReply } from '../../hooks/useReply';
import { PageTop, TwoColumns } from '../../layout/PageParts';
import { MonthExport } from './MonthExport';

function Employees({ id, employees }: ListedCompany) {
  const { t } = useTranslation();
  const [q, search] = useAddressText('q');
  return (
    <Panel
      flush
      title={`${t('companies.employees')} (${employees})`}
      actions={
        <Finder
          label={t('companies.searchEmployees')}
          text={q}
          onSearch={search}
        />
      }
    >
      <RecordTable
        source={usePagedReply('listEmployees', { id, q })}
        empty={t('companies.noEmployees')}
        columns={[
          {
            heading: t('companies.employee'),
            cell: (employee) => <PassengerLines {...employee} />,
          },
          {
            cell: ({ id: userId, passengerName: name }) => (
              <FormButton
                endpoint="unlinkEmployee"
                values={{ id, userId }}
                destructive
                label={t('companies.unlink')}
                about={t('companies.unlinkAbout', { name })}
              />
            ),
          },
        ]}
      />
    </Panel>
  );
}

export function CompanyPage() {
  const { t } = useTranslation();
  return (
    <Loaded source={useReply('inspectCompany', useRouteId())}>
      {(company) => (
        <>
          <PageTop backTo="/companies" title={company.name}>
            <FormButton
              endpoint="renameCompany"
              values={company}
              label={t('companies.rename')}
            >
              <LineField
                name="name"
                label={t('common.name')}
                hint={t('companies.nameHint')}
              />
            </FormButton>
            <FormButton
              endpoint="linkEmployee"
              values={{ id: company.id }}
              look="primary"
              icon={personAddOutline}
              label={t('companies.link')}
              about={t('companies.linkAbout', { name: company.name })}
            >
              <LineField name="phone" type="tel" label={t('common.phone')} />
            </FormButton>
          </PageTop>
          <TwoColumns aside={<MonthExport {...company} />}>
            <Employees {...company} />
          </TwoColumns>
        </>
      )}
    </Loaded>
  );
}
