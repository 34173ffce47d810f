// The loading, failed and empty states of whatever comes from the server.
import { fileTrayOutline } from 'ionicons/icons';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { failureText } from '../api/server';
import { Callout } from './Callout';
import { Ionicon } from './Ionicon';
import { Press } from './Press';

/** A query, or just `{ data }` for what is already at hand. */
export interface Source<Data> {
  data?: Data;
  error?: unknown;
  refetch?: () => unknown;
}

export function Failure({
  source: { error, refetch },
}: {
  source: Source<unknown>;
}) {
  const { t } = useTranslation();
  if (!error) return null;
  return (
    <Callout
      kind="fault"
      action={
        refetch && <Press onClick={() => refetch()}>{t('common.retry')}</Press>
      }
    >
      {failureText(error)}
    </Callout>
  );
}

function Placeholder() {
  const { t } = useTranslation();
  return (
    <div
      role="progressbar"
      aria-label={t('common.loading')}
      className="space-y-4 p-5 motion-safe:animate-pulse"
    >
      {['w-1/3', 'w-full', 'w-5/6', 'w-2/3'].map((width) => (
        <div
          key={width}
          className={`h-8 rounded-control bg-line/60 ${width}`}
        />
      ))}
    </div>
  );
}

/** What was loaded before stays on the page under a later failure. */
export function Loaded<Data>({
  source,
  children,
}: {
  source: Source<Data>;
  children: (data: Data) => ReactNode;
}) {
  return (
    <>
      <Failure source={source} />
      {source.data === undefined
        ? !source.error && <Placeholder />
        : children(source.data)}
    </>
  );
}

export function Nothing({
  text,
  children,
}: {
  text?: string;
  children?: ReactNode;
}) {
  return (
    <div className="flex flex-col items-center gap-3 px-5 py-10 text-center">
      <span className="flex rounded-full bg-tint p-3 text-action">
        <Ionicon icon={fileTrayOutline} className="size-6" />
      </span>
      <p className="max-w-md text-muted">{text}</p>
      {children}
    </div>
  );
}
