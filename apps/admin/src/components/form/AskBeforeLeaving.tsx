// Inside a form that fills a page: asks before unsaved changes are lost.
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useBeforeUnload, useBlocker } from 'react-router';

/** Options for navigating away at the very moment that a form is saved. */
export const ONCE_SAVED = { replace: true, state: 'saved' };

export function AskBeforeLeaving() {
  const { t } = useTranslation();
  const { isDirty } = useFormState();
  useBeforeUnload((leaving) => isDirty && leaving.preventDefault());
  useBlocker(
    ({ nextLocation }) =>
      isDirty &&
      nextLocation.state !== ONCE_SAVED.state &&
      !confirm(t('common.discard'))
  );
  return null;
}
