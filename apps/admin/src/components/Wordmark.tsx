// The logo and the name.
import { LOGO_SVG } from '@ohtli/theme';
import { useTranslation } from 'react-i18next';

export const LOGO_URL = `data:image/svg+xml,${encodeURIComponent(LOGO_SVG)}`;

export function Wordmark() {
  const { t } = useTranslation();
  return (
    <div className="flex items-center gap-3">
      <img src={LOGO_URL} alt="" className="size-9" />
      <p className="text-heading font-bold">
        Ohtli{' '}
        <span className="ml-1 text-secondary font-medium text-muted">
          {t('common.console')}
        </span>
      </p>
    </div>
  );
}
