// A page's heading, and the two columns of a page about one thing.
import { chevronBack } from 'ionicons/icons';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { Ionicon } from '../components/Ionicon';

interface PageTopProps {
  title: string;
  about?: string;
  status?: ReactNode;
  /** The list that this page belongs to. */
  backTo?: string;
  /** Its actions. */
  children?: ReactNode;
}

export function PageTop({
  title,
  about,
  status,
  backTo,
  children,
}: PageTopProps) {
  const { t } = useTranslation();
  return (
    <header className="flex min-h-11 flex-wrap items-center gap-4">
      {backTo && (
        <Link
          to={backTo}
          aria-label={t('common.back')}
          className="flex rounded-control bg-card p-3 shadow-soft hover:bg-well"
        >
          <Ionicon icon={chevronBack} />
        </Link>
      )}
      <div className="min-w-48 flex-1">
        <div className="flex flex-wrap items-center gap-x-3">
          <h1 className="min-w-0 text-title font-bold">{title}</h1>
          {status}
        </div>
        {about && <p className="text-muted">{about}</p>}
      </div>
      <div className="flex flex-wrap gap-2 empty:hidden">{children}</div>
    </header>
  );
}

export function TwoColumns({
  aside,
  children,
}: {
  aside: ReactNode;
  children: ReactNode;
}) {
  return (
    <div className="grid grid-cols-1 items-start gap-5 xl:grid-cols-[minmax(0,1fr)_24rem]">
      <div className="space-y-5">{children}</div>
      <div className="space-y-5">{aside}</div>
    </div>
  );
}
