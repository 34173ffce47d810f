// Every change, and who made it.
import {
  consoleEndpoints,
  type AuditEntry,
  type ChangeName,
} from '@ohtli/contract/console';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { Panel } from '../../components/Panel';
import { Pill } from '../../components/Pill';
import { RecordTable } from '../../components/RecordTable';
import { usePagedReply } from '../../hooks/useReply';
import { PageTop } from '../../layout/PageParts';
import { momentText } from '../../utils/formats';
import { AuditedValues } from './AuditedValues';

/** These have a page at the same path as their endpoints. */
const SUBJECT_PATH =
  /^\/console(\/(?:trips|drivers|cities|companies|support))\b/;

function Change({ action, subjectId, confirmed }: AuditEntry) {
  const { t } = useTranslation();
  const name = action as ChangeName;
  const text = t(`audit.actions.${name}`, action);
  const [, path] = SUBJECT_PATH.exec(consoleEndpoints[name]?.path) ?? [];
  return (
    <>
      {path && subjectId ? (
        <Link to={`${path}/${subjectId}`} className="link">
          {text}
        </Link>
      ) : (
        text
      )}{' '}
      {!confirmed && <Pill tone="waiting">{t('audit.unconfirmed')}</Pill>}
    </>
  );
}

export function AuditPage() {
  const { t } = useTranslation();
  return (
    <>
      <PageTop title={t('nav.audit')} about={t('audit.about')} />
      <Panel flush>
        <RecordTable
          source={usePagedReply('listAuditTrail', {})}
          empty={t('audit.empty')}
          columns={[
            {
              heading: t('common.date'),
              cell: ({ at }) => (
                <span className="whitespace-nowrap text-muted">
                  {momentText(at)}
                </span>
              ),
            },
            { heading: t('audit.who'), cell: (entry) => entry.operatorName },
            {
              heading: t('audit.change'),
              cell: (entry) => <Change {...entry} />,
            },
            {
              heading: t('audit.details'),
              cell: (entry) => <AuditedValues {...entry} />,
            },
          ]}
        />
      </Panel>
    </>
  );
}
