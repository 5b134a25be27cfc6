import { withInfoPlist, type ConfigPlugin } from 'expo/config-plugins';

/** expo-task-manager always adds the `fetch` mode. The step task uses only `processing`. */
const withoutBackgroundFetch: ConfigPlugin = (appConfig) =>
  withInfoPlist(appConfig, (config) => {
    const infoPlist = config.modResults;
    infoPlist.UIBackgroundModes = infoPlist.UIBackgroundModes?.filter((mode) => mode !== 'fetch');
    return config;
  });

export default withoutBackgroundFetch;
