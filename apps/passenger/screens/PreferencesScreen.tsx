// Her default music and her language. A choice is saved as she makes it.
import { LANGS } from '@ohtli/contract';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { profileQuery, saveProfile } from '../api/account';
import { CapsuleChoice } from '../components/Capsule';
import { Panel } from '../components/Panel';
import { useAppLanguage } from '../hooks/useAppLanguage';
import { Page } from '../layout/Page';
import { MusicChoice } from '../sections/profile/MusicChoice';
import { LANGUAGE_NAMES } from '../translations';
import { toastFailure } from '../utils/toast';

export function PreferencesScreen() {
  const { t } = useTranslation();
  const { language, choose } = useAppLanguage();
  const { data: profile } = useQuery(profileQuery);
  const save = useMutation({
    mutationFn: saveProfile,
    onError: toastFailure,
    // One at a time, so that her last tap is the one that stays.
    scope: { id: 'music' },
  });
  const shown = save.isPending ? save.variables : profile;

  return (
    <Page back title={t('account.preferences')}>
      <MusicChoice
        title={t('account.defaultMusic')}
        value={shown?.musicPreference ?? null}
        onChange={(musicPreference) => save.mutate({ musicPreference })}
      />
      <Panel title={t('account.language')} hint={t('account.languageHint')}>
        <CapsuleChoice
          label={t('account.language')}
          options={LANGS.map((value) => ({
            value,
            label: LANGUAGE_NAMES[value],
          }))}
          value={language}
          onChange={choose}
        />
      </Panel>
    </Page>
  );
}
