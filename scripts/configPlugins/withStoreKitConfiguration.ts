import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { withXcodeProject, type ConfigPlugin } from 'expo/config-plugins';

const FILE_NAME = 'Products.storekit';
const TEMPLATE_PATH = `modules/app-store-billing/${FILE_NAME}`;
const TEMPLATE_BUNDLE_ID = 'com.lumova.app';

/**
 * Copies the test products into ios/ with this build's product ids, and lists them in the Xcode
 * project, so that Edit Scheme > Run > Options offers them. The file belongs to no target.
 */
const withStoreKitConfiguration: ConfigPlugin = (appConfig) =>
  withXcodeProject(appConfig, (config) => {
    const { projectRoot, platformProjectRoot } = config.modRequest;
    const template = readFileSync(path.join(projectRoot, TEMPLATE_PATH), 'utf8');
    writeFileSync(
      path.join(platformProjectRoot, FILE_NAME),
      template.replaceAll(TEMPLATE_BUNDLE_ID, `${config.ios?.bundleIdentifier}`),
    );

    const project = config.modResults;
    const mainGroupId = project.getFirstProject().firstProject.mainGroup;
    project.addFile(FILE_NAME, mainGroupId, { lastKnownFileType: 'text' });
    return config;
  });

export default withStoreKitConfiguration;
