import { screen } from '@testing-library/react-native';

import { FRESH_INSTALL } from '../../dev/deviceSetup';
import en from '../../src/i18n/en.json';
import es from '../../src/i18n/es.json';
import { flattenTexts } from '../flattenTexts';
import { renderApp } from '../renderApp';
import { visitEveryScreen } from '../visitEveryScreen';

const TEXT_PROPS = [
  'children',
  'title',
  'placeholder',
  'aria-label',
  'accessibilityLabel',
  'accessibilityHint',
];

/** Returns a pattern for each text of `foreignLocale` that differs from its `ownLocale` text. */
function createForeignPatterns(ownLocale, foreignLocale) {
  const ownTexts = flattenTexts(ownLocale);
  return Object.entries(flattenTexts(foreignLocale))
    .filter(([key, text]) => text !== ownTexts[key])
    .map(([, text]) => text.split(/%\{\w+\}/))
    .filter((fragments) => /\p{L}/u.test(fragments.join('')))
    .map((fragments) => new RegExp(`^${fragments.map(escapePattern).join('.+')}$`));
}

function escapePattern(text) {
  return text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
}

/** Returns the texts, header titles and VoiceOver labels that are rendered. */
function listRenderedTexts() {
  return screen.root
    .findAll((element) => typeof element.type === 'string')
    .flatMap(({ props }) => TEXT_PROPS.flatMap((name) => props[name]))
    .filter((value) => typeof value === 'string');
}

it.each([
  { languageTag: 'en-US', ownLocale: en, foreignName: 'Spanish', foreignLocale: es },
  { languageTag: 'es-MX', ownLocale: es, foreignName: 'English', foreignLocale: en },
])(
  'shows no $foreignName text on a phone set to $languageTag',
  async ({ languageTag, ownLocale, foreignLocale }) => {
    const app = await renderApp({ ...FRESH_INSTALL, languageTags: [languageTag] });
    const texts = new Set();

    await visitEveryScreen(app, () => listRenderedTexts().forEach((text) => texts.add(text)));
    Object.values(app.device.screenTime.getShieldContent()).forEach((text) => texts.add(text));

    const foreignPatterns = createForeignPatterns(ownLocale, foreignLocale);
    expect(texts).toContain(ownLocale.titles.privacy);
    expect(
      [...texts].filter((text) => foreignPatterns.some((pattern) => pattern.test(text))),
    ).toEqual([]);
  },
);
