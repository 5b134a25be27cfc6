import moduleConfig from '../../modules/screen-time/expo-module.config.json';
import { findAll, getInterfaceBody, getPropertyNames, readSource } from './sourceFiles';

const TARGETS_DIRECTORY = 'modules/screen-time/ios/targets';
const swiftModule = readSource('modules/screen-time/ios/ScreenTimeModule.swift');
const typeScriptModule = readSource('modules/screen-time/src/index.ts');

/** Maps each function to its parameter names. `pattern` captures the name and the parameter list. */
function getSignatures(source: string, pattern: RegExp) {
  return Object.fromEntries(
    [...source.matchAll(pattern)].map(([, name, parameters]) => [
      name,
      parameters?.match(/\w+(?=:)/g) ?? [],
    ]),
  );
}

describe('names shared with the Screen Time module', () => {
  it('requires the module by its Swift name', () => {
    expect(findAll(typeScriptModule, /MODULE_NAME = '(\w+)'/g)).toEqual(
      findAll(swiftModule, /\bName\("(\w+)"\)/g),
    );
  });

  it('links the Swift class', () => {
    expect(moduleConfig.apple.modules).toEqual(findAll(swiftModule, /class (\w+): Module/g));
  });

  it('declares the same functions and parameters', () => {
    const declarations = getInterfaceBody(typeScriptModule, 'ScreenTimeModule');

    expect(getSignatures(declarations, /(\w+)\(([^)]*)\)/g)).toEqual(
      getSignatures(swiftModule, /Function\("(\w+)"\) \{\s*\(([^)]*)\)/g),
    );
  });

  it('requires the view by its Swift name', () => {
    expect(findAll(typeScriptModule, /requireNativeView<\w+>\(\s*MODULE_NAME,\s*'(\w+)'/g)).toEqual(
      findAll(swiftModule, /\bView\((\w+)\.self\)/g),
    );
  });

  it('declares the same view props', () => {
    expect(getPropertyNames(typeScriptModule, 'NativeLockedItemLabelProps')).toEqual(
      findAll(swiftModule, /\bProp\("(\w+)"\)/g),
    );
  });

  it.each(['activity-monitor', 'shield-action', 'shield-configuration'])(
    'defines the principal class of %s',
    (target) => {
      const infoPlist = readSource(`${TARGETS_DIRECTORY}/${target}/Info.plist`);
      const [className] = findAll(infoPlist, /\$\(PRODUCT_MODULE_NAME\)\.(\w+)/g);

      expect(readSource(`${TARGETS_DIRECTORY}/${target}/${className}.swift`)).toContain(
        `class ${className}:`,
      );
    },
  );
});
