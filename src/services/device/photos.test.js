import ImageResizer from '@bam.tech/react-native-image-resizer';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';

import {requestCameraPermission} from './cameraPermission';
import {photos} from './photos';

jest.mock('@bam.tech/react-native-image-resizer', () => ({
  createResizedImage: jest.fn(),
}));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('./cameraPermission');

function mockOutputSizes(...sizes) {
  for (const size of sizes) {
    ImageResizer.createResizedImage.mockResolvedValueOnce({
      uri: `file:///cache/${size}`,
      size,
    });
  }
}

beforeEach(() => {
  jest.resetAllMocks();
  requestCameraPermission.mockResolvedValue(true);
  launchCamera.mockResolvedValue({assets: [{uri: 'file:///camera.jpg'}]});
  launchImageLibrary.mockResolvedValue({
    assets: [{uri: 'file:///library.jpg'}],
  });
});

test.each(['camera', 'library'])(
  'a %s photo becomes a JPEG of at most 1600 px without metadata',
  async source => {
    mockOutputSizes(400_000);

    expect(await photos.pickPhoto(source)).toEqual({
      status: 'picked',
      file: {
        uri: 'file:///cache/400000',
        name: 'photo.jpg',
        type: 'image/jpeg',
        size: 400_000,
      },
    });
    expect(ImageResizer.createResizedImage).toHaveBeenCalledWith(
      `file:///${source}.jpg`,
      1600,
      1600,
      'JPEG',
      80,
      0,
      null,
      false,
      {mode: 'contain', onlyScaleDown: true},
    );
  },
);

test('a photo over 1 MB is encoded again', async () => {
  mockOutputSizes(1_000_001, 1_000_000);

  expect((await photos.pickPhoto('library')).file.size).toBe(1_000_000);
});

test('a photo that no encoding fits rejects', async () => {
  mockOutputSizes(3e6, 2e6, 2e6);

  await expect(photos.pickPhoto('library')).rejects.toThrow('1000000 bytes');
});

test.each([
  [[90_000], 'image/png'],
  [[2e6, 300_000], 'image/jpeg'],
])('isLossless with output sizes %j gives %s', async (sizes, expectedType) => {
  mockOutputSizes(...sizes);

  const {file} = await photos.pickPhoto('library', {isLossless: true});

  expect(file.type).toBe(expectedType);
});

test('a denied camera permission does not open the camera', async () => {
  requestCameraPermission.mockResolvedValue(false);

  expect(await photos.pickPhoto('camera')).toEqual({status: 'denied'});
  expect(launchCamera).not.toHaveBeenCalled();
});

test('the library needs no camera permission', async () => {
  mockOutputSizes(1);

  await photos.pickPhoto('library');

  expect(requestCameraPermission).not.toHaveBeenCalled();
});

test.each([
  [{didCancel: true}, 'cancelled'],
  [{errorCode: 'permission'}, 'denied'],
])('picker response %j has status %s', async (response, status) => {
  launchImageLibrary.mockResolvedValue(response);

  expect(await photos.pickPhoto('library')).toEqual({status});
});

test('any other picker error rejects', async () => {
  launchCamera.mockResolvedValue({errorCode: 'camera_unavailable'});

  await expect(photos.pickPhoto('camera')).rejects.toThrow(
    'camera_unavailable',
  );
});
