import { findAll, getInterfaceBody, readSource } from './sourceFiles';

const nativeModule = readSource('modules/time-zone-cache/ios/TimeZoneCacheModule.mm');
const typeScriptModule = readSource('modules/time-zone-cache/src/index.ts');

describe('names shared with the time zone cache module', () => {
  it('reads the module by its class name', () => {
    expect(findAll(typeScriptModule, /NativeModules\.(\w+)/g)).toEqual(
      findAll(nativeModule, /@implementation (\w+)/g),
    );
  });

  it('declares each exported method', () => {
    const interfaceBody = getInterfaceBody(typeScriptModule, 'TimeZoneCacheModule');

    expect(findAll(interfaceBody, /^ {2}(\w+)\(/gm)).toEqual(
      findAll(nativeModule, /SYNCHRONOUS_METHOD\((\w+)\)/g),
    );
  });
});
