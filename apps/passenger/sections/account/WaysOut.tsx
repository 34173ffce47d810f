// Signing out, and the way to deleting her account.
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { leaveAccount } from '../../api/session';
import { DialogShell } from '../../components/DialogShell';
import { ListRow } from '../../components/ListRow';
import { Menu, MenuRow } from '../../components/Menu';
import { useScreens } from '../../hooks/useScreens';
import { failureText } from '../../utils/failures';

function SignOutDialog({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { mutate, isPending, error } = useMutation({
    mutationFn: leaveAccount,
  });
  return (
    <DialogShell
      title={t('account.signOutTitle')}
      text={t('account.signOutHint')}
      failure={error && failureText(error)}
      actions={[
        { label: t('account.signOut'), busy: isPending, onPress: mutate },
      ]}
      dismiss={{ label: t('common.cancel'), onPress: onClose }}
    />
  );
}

export function WaysOut() {
  const { t } = useTranslation();
  const screens = useScreens();
  const [asking, setAsking] = useState(false);
  return (
    <Menu>
      <ListRow
        icon="log-out-outline"
        title={t('account.signOut')}
        onPress={() => setAsking(true)}
      />
      <MenuRow
        icon="trash-outline"
        title={t('account.deletion.title')}
        onPress={() => screens.navigate('DeleteAccount')}
      />
      {asking && <SignOutDialog onClose={() => setAsking(false)} />}
    </Menu>
  );
}
