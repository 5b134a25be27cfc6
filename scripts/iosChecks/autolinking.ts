import { checkEqual } from './assertions';
import { runCommand } from './runCommand';

/** time-zone-cache has no Expo module class, because it registers itself with React Native. */
const EXPECTED_CLASS_COUNTS = {
  'app-store-billing': 1,
  'pose-detection': 1,
  'screen-time': 1,
  'time-zone-cache': 0,
};

interface LinkedPackage {
  packageName: string;
  pods: unknown[];
  modules: unknown[];
}

export function checkAutolinking(projectDirectory: string): string[] {
  const args = ['expo-modules-autolinking', 'resolve', '--platform=apple', '--json'];
  const packages: LinkedPackage[] = JSON.parse(runCommand(projectDirectory, 'npx', args)).modules;

  return Object.entries(EXPECTED_CLASS_COUNTS).flatMap(([name, classCount]) => {
    const linkedPackage = packages.find(({ packageName }) => packageName === name);
    return [
      ...checkEqual(`Pod count of modules/${name}`, linkedPackage?.pods.length, 1),
      ...checkEqual(`Class count of modules/${name}`, linkedPackage?.modules.length, classCount),
    ];
  });
}
