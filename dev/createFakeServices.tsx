import type { Services } from '../src/services/services';
import type { FakeDevice } from './createFakeDevice';
import { FakeLockedItemLabel } from './views/FakeLockedItemLabel';
import { FakePoseCamera } from './views/FakePoseCamera';
import { FakeSafeAreaProvider } from './views/FakeSafeAreaProvider';
import { FakeTimePicker } from './views/FakeTimePicker';

export function createFakeServices(device: FakeDevice): Services {
  return {
    ...device,
    LockedItemLabel: FakeLockedItemLabel,
    PoseCamera: (props) => <FakePoseCamera camera={device.camera} {...props} />,
    SafeAreaProvider: FakeSafeAreaProvider,
    TimePicker: FakeTimePicker,
  };
}
