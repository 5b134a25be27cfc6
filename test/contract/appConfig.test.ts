import appConfig from '../../app.config';
import { findAll, readSource } from './sourceFiles';

it('entitles the app to the App Group that Swift opens', () => {
  const swiftAppGroup = readSource('modules/screen-time/ios/targets/_shared/AppGroup.swift');

  expect(appConfig.ios?.entitlements?.['com.apple.security.application-groups']).toEqual(
    findAll(swiftAppGroup, /identifier = "([\w.]+)"/g),
  );
});
