import { LANGUAGES, type Language, type LanguageSetting } from '../records';

export interface ResolvedLocale {
  language: Language;
  /** BCP 47 tag for numbers, dates and speech. Its language is always `language`. */
  localeTag: string;
}

function findSupportedLanguage(languageTag: string): Language | undefined {
  return LANGUAGES.find((language) => language === languageTag.split('-')[0]);
}

/** `languageTags` is the phone's list, in the user's order of preference. */
export function resolveLocale(setting: LanguageSetting, languageTags: string[]): ResolvedLocale {
  const systemLanguage = languageTags.map(findSupportedLanguage).find(Boolean) ?? 'en';
  const language = setting === 'system' ? systemLanguage : setting;
  const localeTag = languageTags.find((tag) => findSupportedLanguage(tag) === language) ?? language;
  return { language, localeTag };
}
