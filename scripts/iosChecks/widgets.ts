import { readFileSync } from 'node:fs';
import path from 'node:path';

import en from '../../src/i18n/en.json';
import es from '../../src/i18n/es.json';
import { WIDGET_TEXTS_PATH } from '../configPlugins/withWidgetTexts';
import { checkEqual } from './assertions';
import { APP_TARGET_NAME, readTarget, readTargetPlist } from './xcodeProject';

export function checkWidgets(projectDirectory: string): string[] {
  const appTarget = readTarget(projectDirectory, APP_TARGET_NAME);
  const infoPlist = readTargetPlist(projectDirectory, appTarget, 'INFOPLIST_FILE');
  const texts = JSON.parse(readFileSync(path.join(projectDirectory, WIDGET_TEXTS_PATH), 'utf8'));
  return [
    ...checkEqual('NSSupportsLiveActivities', infoPlist.NSSupportsLiveActivities, true),
    ...checkEqual('URL scheme', infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes[0], 'lumova'),
    ...checkEqual('Bundled texts', texts, { en: en.widgets, es: es.widgets }),
  ];
}
