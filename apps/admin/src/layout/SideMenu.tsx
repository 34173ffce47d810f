// The dark sidebar. On a narrow screen it folds into a bar.
import * as icons from 'ionicons/icons';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NavLink } from 'react-router';
import { FormButton } from '../components/form/FormButton';
import { Ionicon } from '../components/Ionicon';
import { Press } from '../components/Press';
import { TwoLines } from '../components/TwoLines';
import { Wordmark } from '../components/Wordmark';
import { forgetSession, useOperatorSession } from '../store/session';
import { LanguageSwitch } from './LanguageSwitch';

const PAGES = [
  { group: 'operation', name: 'now', icon: icons.pulseOutline },
  { group: 'operation', name: 'trips', icon: icons.navigateOutline },
  { group: 'operation', name: 'drivers', icon: icons.carOutline },
  { group: 'operation', name: 'support', icon: icons.chatbubblesOutline },
  { group: 'business', name: 'transfers', icon: icons.swapHorizontalOutline },
  { group: 'business', name: 'companies', icon: icons.businessOutline },
  { group: 'setup', name: 'cities', icon: icons.mapOutline },
  { group: 'setup', name: 'team', icon: icons.peopleOutline },
  { group: 'setup', name: 'audit', icon: icons.readerOutline },
] as const;

type MenuPage = (typeof PAGES)[number];

/** How many things wait for a person on each page. */
type Waiting = Partial<Record<MenuPage['name'], number>>;

function MenuLink({ name, icon, count = 0 }: MenuPage & { count?: number }) {
  const { t } = useTranslation();
  return (
    <NavLink
      to={name === 'now' ? '/' : name}
      className="flex min-h-10 items-center gap-3 rounded-control px-3 font-medium text-muted hover:bg-card hover:text-ink aria-[current]:bg-tint aria-[current]:text-ink"
    >
      <Ionicon icon={icon} className="size-5" />
      <span className="flex-1">{t(`nav.${name}`)}</span>
      {count > 0 && (
        <span
          className={`rounded-full px-2 py-0.5 text-caption font-bold text-on-action ${name === 'now' ? 'bg-danger' : 'bg-action'}`}
        >
          {count}
        </span>
      )}
    </NavLink>
  );
}

export function SideMenu({ waiting }: { waiting: Waiting }) {
  const { t } = useTranslation();
  const { operator } = useOperatorSession();
  const [unfolded, setUnfolded] = useState(false);
  const groups = [...new Set(PAGES.map(({ group }) => group))];

  return (
    <aside className="always-dark flex shrink-0 flex-col bg-scrim p-3 text-ink lg:sticky lg:top-0 lg:h-screen lg:w-60 lg:overflow-y-auto">
      <div className="flex items-center justify-between px-2 lg:py-3">
        <Wordmark />
        <span className="lg:hidden">
          <Press
            look="quiet"
            icon={icons.menuOutline}
            aria-label={t('common.menu')}
            aria-expanded={unfolded}
            onClick={() => setUnfolded(!unfolded)}
          />
        </span>
      </div>
      <div
        className={`flex-1 flex-col justify-between gap-4 lg:flex ${unfolded ? 'flex' : 'hidden'}`}
      >
        <nav onClick={() => setUnfolded(false)}>
          {groups.map((group) => (
            <div key={group} className="space-y-0.5">
              <p className="px-3 pb-1 pt-4 text-label font-semibold uppercase tracking-wide text-muted">
                {t(`nav.${group}`)}
              </p>
              {PAGES.filter((page) => page.group === group).map((page) => (
                <MenuLink
                  key={page.name}
                  {...page}
                  count={waiting[page.name]}
                />
              ))}
            </div>
          ))}
        </nav>
        <div className="space-y-2 border-t border-line pt-3">
          <div className="px-3">
            <TwoLines main={operator?.name} under={operator?.email} />
          </div>
          <FormButton
            endpoint="signOutOperator"
            look="quiet"
            icon={icons.logOutOutline}
            label={t('session.signOut')}
            about={t('session.signOutAbout')}
            onDone={forgetSession}
          />
          <LanguageSwitch />
        </div>
      </div>
    </aside>
  );
}
