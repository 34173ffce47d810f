// What surrounds every page once an operator is signed in. An open alert shows
// on all of them, and in the tab's title.
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Outlet, ScrollRestoration, useMatch } from 'react-router';
import { Callout } from '../components/Callout';
import { PressLink } from '../components/Press';
import { useOpenAlerts } from '../hooks/useOpenAlerts';
import { useReply } from '../hooks/useReply';
import { SideMenu } from './SideMenu';

export function Workspace() {
  const { t } = useTranslation();
  const alerts = useOpenAlerts();
  const backlog = useReply('countBacklog', {}, { refetchInterval: 30_000 });
  const total = alerts.data?.length ?? 0;
  const listsAlerts = useMatch('/');

  useEffect(() => {
    if (total === 0) return;
    const calm = document.title;
    document.title = `(${total}) ${t('alerts.title')}`;
    return () => void (document.title = calm);
  }, [total, t]);

  return (
    <div className="min-h-screen lg:flex">
      <SideMenu waiting={{ ...backlog.data, now: total }} />
      <main className="mx-auto min-w-0 max-w-[96rem] flex-1 space-y-5 p-5 lg:px-8 lg:py-6">
        {alerts.isError && (
          <Callout kind="fault">{t('alerts.unknown')}</Callout>
        )}
        {total > 0 && !listsAlerts && (
          <Callout
            kind="fault"
            action={
              <PressLink to="/" look="danger">
                {t('alerts.attend')}
              </PressLink>
            }
          >
            <b>{t('alerts.waiting', { total })}</b>
          </Callout>
        )}
        <Outlet />
      </main>
      <ScrollRestoration getKey={({ pathname }) => pathname} />
    </div>
  );
}
