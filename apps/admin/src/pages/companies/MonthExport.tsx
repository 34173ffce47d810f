// Downloads a month of a company's trips.
import type { ReplyOf } from '@ohtli/contract';
import type { ListedCompany } from '@ohtli/contract/console';
import { useTranslation } from 'react-i18next';
import { EndpointForm } from '../../components/form/EndpointForm';
import { MenuField } from '../../components/form/fields';
import { Panel } from '../../components/Panel';
import { monthText } from '../../utils/formats';

/** Counted from January of year 0, in the browser's time. */
const monthNumber = (at: Date) => at.getFullYear() * 12 + at.getMonth();

/** As `2027-01`, the latest first. */
function monthsSince(opened: Date): string[] {
  const latest = Math.max(monthNumber(new Date()), monthNumber(opened));
  return Array.from({ length: latest - monthNumber(opened) + 1 }, (_, back) =>
    new Date(Date.UTC(2000, latest - back - 2000 * 12))
      .toISOString()
      .slice(0, 7)
  );
}

function download({ fileName, csv }: ReplyOf<'exportCompanyTrips'>) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([csv], { type: 'text/csv' }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

export function MonthExport({ id, createdAt }: ListedCompany) {
  const { t } = useTranslation();
  const months = monthsSince(new Date(createdAt));
  return (
    <Panel title={t('companies.export')}>
      <p className="text-muted">{t('companies.exportAbout')}</p>
      <EndpointForm
        endpoint="exportCompanyTrips"
        values={{ id, month: months[0] }}
        label={t('companies.download')}
        onDone={download}
      >
        <MenuField
          name="month"
          label={t('companies.month')}
          choices={months.map((value) => ({ value, label: monthText(value) }))}
        />
      </EndpointForm>
    </Panel>
  );
}
