// The language that the app speaks, and the server with it.
import type { Lang } from '@ohtli/contract';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { profileQuery, saveProfile } from '../api/account';
import { useIsOffline } from '../store/connection';
import { useChosenLanguage } from '../store/language';

export function useAppLanguage() {
  const { i18n } = useTranslation();
  function choose(language: Lang) {
    useChosenLanguage.setState({ language });
    void i18n.changeLanguage(language);
  }
  return { language: i18n.language as Lang, choose };
}

/** Her texts and receipts come in the language that she reads the app in. */
export function useLanguageOnServer(): void {
  const { language } = useAppLanguage();
  const offline = useIsOffline();
  const saved = useQuery(profileQuery).data?.language;
  const { mutate } = useMutation({ mutationFn: saveProfile });
  useEffect(() => {
    if (saved && saved !== language && !offline) mutate({ language });
  }, [saved, language, offline, mutate]);
}
