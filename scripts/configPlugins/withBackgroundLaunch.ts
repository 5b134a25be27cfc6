import { withAppDelegate, type ConfigPlugin } from 'expo/config-plugins';

const LAUNCH_RETURN_STATEMENT =
  '    return super.application(application, didFinishLaunchingWithOptions: launchOptions)';

/** The call does nothing once a scene has started the host, which is every launch by the user. */
export const HOST_START_STATEMENT = `#if !DEBUG
    // iOS connects no scene when it launches the app for the background step task.
    DispatchQueue.main.asyncAfter(deadline: .now() + 1) {
      factory.rootViewFactory.initializeReactHost(
        launchOptions: nil,
        bundleConfiguration: factory.bundleConfiguration,
        devMenuConfiguration: factory.devMenuConfiguration ?? RCTDevMenuConfiguration.default())
    }
#endif
`;

/**
 * Starts the JavaScript in a release build that was launched without a scene. expo-task-manager
 * queues the task until then, and a scene that connects later reuses the same runtime.
 */
const withBackgroundLaunch: ConfigPlugin = (appConfig) =>
  withAppDelegate(appConfig, (config) => {
    const { contents } = config.modResults;
    if (contents.includes(HOST_START_STATEMENT)) return config;
    config.modResults.contents = contents.replace(
      LAUNCH_RETURN_STATEMENT,
      `${HOST_START_STATEMENT}\n${LAUNCH_RETURN_STATEMENT}`,
    );
    return config;
  });

export default withBackgroundLaunch;
