import ts from 'typescript';

import { flattenTexts } from '../../../test/flattenTexts';
import en from '../en.json';
import es from '../es.json';

function listPlaceholders(locale) {
  return Object.entries(flattenTexts(locale)).map(([key, text]) => [
    key,
    new Set(text.match(/%\{\w+\}/g)),
  ]);
}

/** Returns every key that the app can pass to `getText`, from the type of each call's argument. */
function listUsedKeys() {
  const { config } = ts.readConfigFile('tsconfig.json', ts.sys.readFile);
  const { options } = ts.parseJsonConfigFileContent(config, ts.sys, process.cwd());
  const program = ts.createProgram(['App.tsx'], options);
  const checker = program.getTypeChecker();
  const usedKeys = new Set();

  function visitNode(node) {
    if (ts.isCallExpression(node) && /\bgetText$/.test(node.expression.getText())) {
      const keyType = checker.getTypeAtLocation(node.arguments[0]);
      for (const { value } of keyType.isUnion() ? keyType.types : [keyType]) usedKeys.add(value);
    }
    ts.forEachChild(node, visitNode);
  }

  program
    .getSourceFiles()
    .filter((file) => !file.fileName.includes('node_modules'))
    .forEach(visitNode);
  return usedKeys;
}

it('has the same keys in both languages', () => {
  expect(Object.keys(flattenTexts(es))).toEqual(Object.keys(flattenTexts(en)));
});

it('has the same placeholders in both languages', () => {
  expect(listPlaceholders(es)).toEqual(listPlaceholders(en));
});

it('has no unused key', () => {
  const usedKeys = listUsedKeys();
  const keys = Object.keys(flattenTexts(en)).map((key) => key.replace(/\.(one|other)$/, ''));

  // app.config.ts reads the permission and widget texts directly.
  expect(keys.filter((key) => !usedKeys.has(key))).toEqual([
    'permissions.camera',
    'permissions.motion',
    ...Object.keys(en.widgets).map((name) => `widgets.${name}`),
  ]);
});

it('uses no gendered word for the user in Spanish', () => {
  const genderedWord =
    /\b(bienvenid[oa]s?(?<!la bienvenida)|listo|preparad[oa]|sentad[oa]|cansad[oa]|usuari[oa])\b|(¿|estás )lista\b/i;

  expect(Object.values(flattenTexts(es)).filter((text) => genderedWord.test(text))).toEqual([]);
});

it('never uses the formal "usted" in Spanish', () => {
  expect(JSON.stringify(es)).not.toMatch(/\busted/i);
});
