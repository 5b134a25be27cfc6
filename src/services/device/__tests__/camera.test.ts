import { Camera, type CameraDevice } from 'react-native-vision-camera';

import { deviceCamera } from '../camera';

jest.mock('react-native-vision-camera', () => ({
  Camera: {
    getAvailableCameraDevices: jest.fn(),
    getCameraPermissionStatus: jest.fn(),
    requestCameraPermission: jest.fn(),
  },
}));

const visionCamera = jest.mocked(Camera);

function setCameraPosition(position: CameraDevice['position']) {
  visionCamera.getAvailableCameraDevices.mockReturnValue([{ position } as CameraDevice]);
}

beforeEach(() => {
  visionCamera.requestCameraPermission.mockReset();
  visionCamera.getCameraPermissionStatus.mockReturnValue('not-determined');
  setCameraPosition('front');
});

it.each([
  ['not-determined', 'notDetermined'],
  ['granted', 'granted'],
  ['denied', 'denied'],
  ['restricted', 'denied'],
] as const)('converts the status %s to %s', async (status, expected) => {
  visionCamera.getCameraPermissionStatus.mockReturnValue(status);

  expect(await deviceCamera.getPermission()).toBe(expected);
});

it("returns the user's answer to the prompt", async () => {
  visionCamera.requestCameraPermission.mockImplementation(async () => {
    visionCamera.getCameraPermissionStatus.mockReturnValue('granted');
    return 'granted';
  });

  expect(await deviceCamera.requestPermission()).toBe('granted');
});

it('is unavailable and shows no prompt without a front camera', async () => {
  setCameraPosition('back');

  expect(await deviceCamera.requestPermission()).toBe('unavailable');
  expect(visionCamera.requestCameraPermission).not.toHaveBeenCalled();
});
