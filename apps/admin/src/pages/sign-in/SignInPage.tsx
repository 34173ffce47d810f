// An operator's e-mail and password.
import { useTranslation } from 'react-i18next';
import { EndpointForm } from '../../components/form/EndpointForm';
import { LineField } from '../../components/form/fields';
import { Wordmark } from '../../components/Wordmark';
import { LanguageSwitch } from '../../layout/LanguageSwitch';
import { useOperatorSession } from '../../store/session';

const ROAD = 'M-40 300H130a50 50 0 0 0 50-50V150a50 50 0 0 1 50-50H440';

export function SignInPage() {
  const { t } = useTranslation();
  return (
    <div className="flex min-h-screen flex-col lg:flex-row">
      <header className="always-dark flex flex-col justify-between bg-scrim p-5 text-ink lg:w-2/5 lg:p-10">
        <Wordmark />
        <svg
          aria-hidden
          viewBox="0 60 400 280"
          fill="none"
          className="-mx-10 hidden lg:block"
        >
          <path d={ROAD} strokeWidth="44" className="stroke-tint" />
          <path
            d={ROAD}
            strokeWidth="3"
            strokeDasharray="12 14"
            strokeLinecap="round"
            className="stroke-action"
          />
        </svg>
        <p className="hidden max-w-xs text-title font-bold lg:block">
          {t('session.motto')}
        </p>
      </header>
      <main className="flex flex-1 flex-col items-end p-5 lg:p-10">
        <LanguageSwitch />
        <div className="m-auto w-full max-w-sm space-y-6 py-10 [&_button]:flex-1">
          <h1 className="text-title font-bold">{t('session.title')}</h1>
          <EndpointForm
            endpoint="signInOperator"
            label={t('session.signIn')}
            onDone={(session) => useOperatorSession.setState(session)}
          >
            <LineField
              name="email"
              type="email"
              autoComplete="username"
              label={t('common.email')}
            />
            <LineField
              name="password"
              type="password"
              autoComplete="current-password"
              label={t('session.password')}
            />
          </EndpointForm>
          <p className="text-muted">{t('session.forgotten')}</p>
        </div>
      </main>
    </div>
  );
}
