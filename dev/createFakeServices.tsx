import type { Services } from '../src/services/services';
import type { FakeDevice } from './createFakes';
import { FakeLockedItemLabel } from './views/FakeLockedItemLabel';
import { FakePoseCamera } from './views/FakePoseCamera';
import { FakeSafeAreaProvider } from './views/FakeSafeAreaProvider';
import { fakeSheetOptions } from './views/fakeSheetOptions';
import { FakeTimePicker } from './views/FakeTimePicker';

export function createFakeServices(device: FakeDevice): Services {
  return {
    ...device,
    sheetOptions: fakeSheetOptions,
    LockedItemLabel: FakeLockedItemLabel,
    PoseCamera: (props) => <FakePoseCamera camera={device.camera} {...props} />,
    SafeAreaProvider: FakeSafeAreaProvider,
    TimePicker: FakeTimePicker,
  };
}
