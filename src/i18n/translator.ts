import { I18n, type TranslateOptions } from 'i18n-js';

import type { LanguageSetting } from '../domain/records';
import { resolveLocale, type ResolvedLocale } from '../domain/settings/language';
import type { DeviceLocale } from '../services/operatingSystem';
import en from './en.json';
import es from './es.json';
import { createFormatters, type Formatters } from './formatters';

type KeyPath<Node> = Node extends string | { one: string; other: string }
  ? never
  : {
      [Key in keyof Node & string]: [KeyPath<Node[Key]>] extends [never]
        ? Key
        : `${Key}.${KeyPath<Node[Key]>}`;
    }[keyof Node & string];

/** The dotted path of a text, or of a `{ one, other }` plural, in en.json. */
export type TextKey = KeyPath<typeof en>;

/** Numbers are formatted for the locale. `count` selects the plural and fills `%{number}`. */
export type TextParameters = Record<string, string | number> & { count?: number };

export interface Translator extends ResolvedLocale, Formatters {
  getText(key: TextKey, parameters?: TextParameters): string;
}

/** One pass, so that a value stays text. The library's own would also fill placeholders in values. */
function fillPlaceholders(catalog: I18n, text: string, values: TranslateOptions): string {
  return text.replace(/%\{(\w+)\}/g, (placeholder, name: string) =>
    String(values[name] ?? catalog.missingPlaceholder(catalog, placeholder, text, values)),
  );
}

/** Returns a catalog in which a missing key falls back to English, never to another language. */
export function createCatalog(translations: { en: object; es: object }): I18n {
  const catalog = new I18n(translations, { defaultLocale: 'en', enableFallback: true });
  catalog.interpolate = fillPlaceholders;
  return catalog;
}

const catalog = createCatalog({ en, es });

/** `Intl` formatters are slow to construct, so each locale has one shared translator. */
const translators = new Map<string, Translator>();

export function getTranslator(setting: LanguageSetting, deviceLocale: DeviceLocale): Translator {
  const locale = resolveLocale(setting, deviceLocale.languageTags);
  const cacheKey = `${locale.localeTag}/${deviceLocale.uses24HourClock}`;
  const translator =
    translators.get(cacheKey) ?? createTranslator(locale, deviceLocale.uses24HourClock);
  translators.set(cacheKey, translator);
  return translator;
}

function createTranslator(locale: ResolvedLocale, uses24HourClock: boolean): Translator {
  const formatters = createFormatters(locale.localeTag, uses24HourClock);

  function getText(key: TextKey, { count, ...parameters }: TextParameters = {}): string {
    const values = Object.entries({ number: count, ...parameters }).map(([name, value]) => [
      name,
      typeof value === 'number' ? formatters.formatNumber(value) : value,
    ]);
    return catalog.translate(key, {
      ...Object.fromEntries(values),
      count,
      locale: locale.language,
    });
  }

  return { ...locale, ...formatters, getText };
}
