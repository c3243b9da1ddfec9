import ImageResizer from '@bam.tech/react-native-image-resizer';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';

import {requestCameraPermission} from './cameraPermission';

const MAX_BYTE_COUNT = 1_000_000;
const MAX_DIMENSION = 1600;

// With no size or quality option the picker preserves the EXIF orientation,
// which the resizer then applies to the pixels.
const PICKER_OPTIONS = {mediaType: 'photo'};

const JPEG = {format: 'JPEG', name: 'photo.jpg', type: 'image/jpeg'};
const PNG = {format: 'PNG', name: 'photo.png', type: 'image/png'};

const LOSSLESS_ENCODING = {...PNG, dimension: MAX_DIMENSION, quality: 100};
const LOSSY_ENCODINGS = [
  {...JPEG, dimension: MAX_DIMENSION, quality: 80},
  {...JPEG, dimension: MAX_DIMENSION, quality: 60},
  {...JPEG, dimension: 1200, quality: 50},
];

/** Returns the file from the first of encodings that fits MAX_BYTE_COUNT. */
async function compressPhoto(sourceUri, encodings) {
  const rotation = 0;
  const outputPath = null;
  // Metadata includes the GPS position.
  const keepMetadata = false;
  for (const {format, name, type, dimension, quality} of encodings) {
    const {uri, size} = await ImageResizer.createResizedImage(
      sourceUri,
      dimension,
      dimension,
      format,
      quality,
      rotation,
      outputPath,
      keepMetadata,
      {mode: 'contain', onlyScaleDown: true},
    );
    if (size <= MAX_BYTE_COUNT) {
      return {uri, name, type, size};
    }
  }
  throw new Error(`Every encoding exceeds ${MAX_BYTE_COUNT} bytes.`);
}

export const photos = {
  /** source is 'camera' or 'library'. isLossless prefers PNG when it fits. */
  async pickPhoto(source, {isLossless = false} = {}) {
    const isCamera = source === 'camera';
    // The picker does not request the camera permission on either platform.
    if (isCamera && !(await requestCameraPermission())) {
      return {status: 'denied'};
    }
    const launchPicker = isCamera ? launchCamera : launchImageLibrary;
    const {assets, didCancel, errorCode, errorMessage} =
      await launchPicker(PICKER_OPTIONS);
    if (didCancel) {
      return {status: 'cancelled'};
    }
    if (errorCode === 'permission') {
      return {status: 'denied'};
    }
    if (errorCode) {
      throw new Error(
        `Image picker failed: errorCode=${errorCode}, errorMessage=${errorMessage}.`,
      );
    }
    const encodings = isLossless
      ? [LOSSLESS_ENCODING, ...LOSSY_ENCODINGS]
      : LOSSY_ENCODINGS;
    return {
      status: 'picked',
      file: await compressPhoto(assets[0].uri, encodings),
    };
  },
};
