import { withXcodeProject, type ConfigPlugin } from 'expo/config-plugins';

/** Relative to the generated ios/ directory. */
const CONFIGURATION_PATH = '../modules/app-store-billing/Products.storekit';

/**
 * Lists the test products in the Xcode project, so that Edit Scheme > Run > Options offers them.
 * The file belongs to no target and is not copied into the app.
 */
const withStoreKitConfiguration: ConfigPlugin = (appConfig) =>
  withXcodeProject(appConfig, (config) => {
    const project = config.modResults;
    const mainGroupId = project.getFirstProject().firstProject.mainGroup;
    project.addFile(CONFIGURATION_PATH, mainGroupId, { lastKnownFileType: 'text' });
    return config;
  });

export default withStoreKitConfiguration;
