import { runCommand } from './runCommand';

const LOCAL_MODULE_NAMES = ['app-store-billing', 'pose-detection', 'screen-time'];

interface LinkedPackage {
  packageName: string;
  pods: unknown[];
  modules: unknown[];
}

export function checkAutolinking(projectDirectory: string): string[] {
  const args = ['expo-modules-autolinking', 'resolve', '--platform=apple', '--json'];
  const packages: LinkedPackage[] = JSON.parse(runCommand(projectDirectory, 'npx', args)).modules;
  const linkedNames = packages
    .filter(({ pods, modules }) => pods.length > 0 && modules.length > 0)
    .map(({ packageName }) => packageName);

  return LOCAL_MODULE_NAMES.filter((name) => !linkedNames.includes(name)).map(
    (name) => `modules/${name} has no linked pod or no module class`,
  );
}
