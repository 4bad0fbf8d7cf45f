import { LANGUAGES, type Language } from '@petcare/domain/language';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next, useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { TOPICS } from './topics';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: { [Topic in keyof typeof TOPICS]: (typeof TOPICS)[Topic]['en'] } };
  }
}

const STORAGE_KEY = 'language';

function isLanguage(code: string | null): code is Language {
  return LANGUAGES.some((language) => language === code);
}

function wordsIn(language: Language): Record<string, object> {
  return Object.fromEntries(Object.entries(TOPICS).map(([name, topic]) => [name, topic[language]]));
}

export const i18n = createInstance();

if (Platform.OS === 'web')
  i18n.on('languageChanged', (language) => (document.documentElement.lang = language));

void i18n.use(initReactI18next).init({
  lng:
    getLocales()
      .map((locale) => locale.languageCode)
      .find(isLanguage) ?? 'en',
  resources: Object.fromEntries(LANGUAGES.map((language) => [language, { translation: wordsIn(language) }])),
  initAsync: false,
  showSupportNotice: false,
  // React already keeps text as text.
  interpolation: { escapeValue: false },
});

export function currentLanguage(): Language {
  return i18n.language as Language;
}

export function useLanguage(): Language {
  return useTranslation().i18n.language as Language;
}

export function onLanguageChange(listener: () => void): () => void {
  i18n.on('languageChanged', listener);
  return () => i18n.off('languageChanged', listener);
}

/** Switches at once, and remembers the choice on this device. */
export async function chooseLanguage(language: Language): Promise<void> {
  await i18n.changeLanguage(language);
  await AsyncStorage.setItem(STORAGE_KEY, language);
}

export async function restoreLanguage(): Promise<void> {
  const chosen = await AsyncStorage.getItem(STORAGE_KEY);
  if (isLanguage(chosen)) await i18n.changeLanguage(chosen);
}
