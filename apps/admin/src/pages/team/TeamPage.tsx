// Who can sign in.
import type { ReplyOf } from '@ohtli/contract';
import type { Operator } from '@ohtli/contract/console';
import { personAddOutline } from 'ionicons/icons';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LineField } from '../../components/form/fields';
import { FormButton } from '../../components/form/FormButton';
import { Panel } from '../../components/Panel';
import { Popup } from '../../components/Popup';
import { Press } from '../../components/Press';
import { RecordTable } from '../../components/RecordTable';
import { useReply } from '../../hooks/useReply';
import { PageTop } from '../../layout/PageParts';
import { useOperatorSession } from '../../store/session';

function GiveAccess() {
  const { t } = useTranslation();
  const [added, setAdded] = useState<ReplyOf<'addOperator'>>();
  const dismiss = () => setAdded(undefined);
  return (
    <>
      <FormButton
        endpoint="addOperator"
        look="primary"
        icon={personAddOutline}
        label={t('team.add')}
        about={t('team.addAbout')}
        onDone={setAdded}
      >
        <LineField name="name" label={t('common.name')} />
        <LineField name="email" type="email" label={t('common.email')} />
      </FormButton>
      {added && (
        <Popup
          title={t('team.added', { name: added.name })}
          about={t('team.addedAbout')}
          onClose={dismiss}
        >
          <div className="grid gap-4">
            <code className="select-all rounded-control bg-tint p-4 text-center text-lead font-bold">
              {added.password}
            </code>
            <Press look="primary" onClick={dismiss}>
              {t('common.done')}
            </Press>
          </div>
        </Popup>
      )}
    </>
  );
}

function OperatorAction({ id, name }: Operator) {
  const { t } = useTranslation();
  const isMe = useOperatorSession().operator?.id === id;
  return isMe ? (
    <FormButton
      endpoint="replacePassword"
      label={t('team.changePassword')}
      about={t('team.changePasswordAbout')}
    >
      <LineField
        name="password"
        type="password"
        autoComplete="current-password"
        label={t('team.currentPassword')}
      />
      <LineField
        name="newPassword"
        type="password"
        autoComplete="new-password"
        label={t('team.newPassword')}
        hint={t('team.newPasswordHint')}
      />
    </FormButton>
  ) : (
    <FormButton
      endpoint="removeOperator"
      values={{ id }}
      destructive
      label={t('team.remove')}
      about={t('team.removeAbout', { name })}
    />
  );
}

export function TeamPage() {
  const { t } = useTranslation();
  return (
    <>
      <PageTop title={t('nav.team')} about={t('team.about')}>
        <GiveAccess />
      </PageTop>
      <Panel flush>
        <RecordTable
          source={useReply('listOperators', {})}
          columns={[
            {
              heading: t('common.name'),
              cell: ({ name }) => <b className="font-semibold">{name}</b>,
            },
            { heading: t('common.email'), cell: ({ email }) => email },
            { cell: (operator) => <OperatorAction {...operator} /> },
          ]}
        />
      </Panel>
    </>
  );
}
