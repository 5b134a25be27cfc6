import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { withDangerousMod, type ConfigPlugin } from 'expo/config-plugins';

export const WIDGET_TEXTS_PATH = 'modules/screen-time/ios/targets/widgets/WidgetTexts.json';

/** Writes each language's texts into the widget extension, which bundles its whole directory. */
const withWidgetTexts: ConfigPlugin<Record<string, object>> = (appConfig, textsByLanguage) =>
  withDangerousMod(appConfig, [
    'ios',
    async (config) => {
      const filePath = path.join(config.modRequest.projectRoot, WIDGET_TEXTS_PATH);
      await writeFile(filePath, JSON.stringify(textsByLanguage));
      return config;
    },
  ]);

export default withWidgetTexts;
