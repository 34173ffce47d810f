// Spanish or English, each named in itself.
import { LANGS, type Bilingual } from '@ohtli/contract';
import { useTranslation } from 'react-i18next';
import { useOperatorSession } from '../store/session';

const NAMES: Bilingual = { es: 'Español', en: 'English' };

export function LanguageSwitch() {
  const { t } = useTranslation();
  const session = useOperatorSession();
  return (
    <div
      role="group"
      aria-label={t('common.language')}
      className="flex rounded-control border border-line p-0.5"
    >
      {LANGS.map((language) => (
        <button
          key={language}
          lang={language}
          aria-pressed={language === session.language}
          onClick={() => useOperatorSession.setState({ language })}
          className="flex-1 rounded-[9px] px-3 py-2 text-caption font-semibold text-muted hover:text-ink aria-pressed:bg-line aria-pressed:text-ink"
        >
          {NAMES[language]}
        </button>
      ))}
    </div>
  );
}
