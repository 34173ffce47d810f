// She reads what deleting her account does, and then does it.
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { looseEndsQuery } from '../api/deletion';
import { ActionButton } from '../components/ActionButton';
import { Loaded } from '../components/Loaded';
import { Skeleton } from '../components/Skeleton';
import { Page } from '../layout/Page';
import { DeletionDialog } from '../sections/account/DeletionDialog';
import { DeletionTerms } from '../sections/account/DeletionTerms';

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const looseEnds = useQuery(looseEndsQuery);
  return (
    <Page
      back
      title={t('account.deletion.title')}
      actions={
        <ActionButton
          look="danger"
          label={t('account.deletion.action')}
          disabled={!looseEnds.data || looseEnds.data.riding}
          onPress={() => setAsking(true)}
        />
      }
    >
      <Loaded query={looseEnds} skeleton={<Skeleton count={2} height={190} />}>
        {(ends) => <DeletionTerms {...ends} />}
      </Loaded>
      {asking && <DeletionDialog onClose={() => setAsking(false)} />}
    </Page>
  );
}
