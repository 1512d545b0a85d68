import { getLocales } from 'expo-localization';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { i18n, type Language, LANGUAGES } from '@/i18n';
import { useAdapters } from '@/platform/AdaptersContext';
import { LANGUAGE_KEY } from '@/platform/storageKeys';

import { useCurrentUser } from './auth/useCurrentUser';
import { useUpdateProfile } from './auth/useUpdateProfile';
import { useIsOnline } from './useIsOnline';

function parseLanguage(code: string | null | undefined): Language {
  return LANGUAGES.find((language) => language === code) ?? 'en';
}

/** Returns the current language, and a function that changes it on this device, offline too. */
export function useLanguage(): [language: Language, changeLanguage: (language: Language) => void] {
  const { storage } = useAdapters();
  const language = parseLanguage(useTranslation().i18n.language);
  const changeLanguage = useCallback(
    (nextLanguage: Language) => {
      void storage.setItem(LANGUAGE_KEY, nextLanguage);
      void i18n.changeLanguage(nextLanguage);
    },
    [storage],
  );
  return [language, changeLanguage];
}

/** Applies the language chosen on this device, or else the phone's. Returns true once it has. */
export function useRestoreLanguage(): boolean {
  const { storage } = useAdapters();
  const [isRestored, setIsRestored] = useState(false);
  useEffect(() => {
    void storage
      .getItem(LANGUAGE_KEY)
      .then((code) => i18n.changeLanguage(parseLanguage(code ?? getLocales()[0]?.languageCode)))
      .finally(() => setIsRestored(true));
  }, [storage]);
  return isRestored;
}

/**
 * Sends the language chosen on this device to the account, for pushes and documents.
 * A device without a choice adopts the account's language.
 */
export function useAccountLanguageSync(): void {
  const { storage } = useAdapters();
  const [language, changeLanguage] = useLanguage();
  const accountLanguage = useCurrentUser().data?.language;
  const isOnline = useIsOnline();
  const { mutate: updateProfile } = useUpdateProfile();

  useEffect(() => {
    if (!accountLanguage) return;
    void storage.getItem(LANGUAGE_KEY).then((chosenLanguage) => {
      if (chosenLanguage === null) {
        changeLanguage(accountLanguage);
      } else if (chosenLanguage !== accountLanguage && isOnline) {
        updateProfile({ language: parseLanguage(chosenLanguage) });
      }
    });
  }, [accountLanguage, changeLanguage, isOnline, language, storage, updateProfile]);
}
