import {Suspense} from 'react';
import {View} from 'react-native';
import {Camera, CameraType} from 'react-native-camera-kit';

import {requestCameraPermission} from './cameraPermission';

const SCAN_INTERVAL_MS = 1500;

function ScannerView({onScan, style}) {
  // Camera is a lazy component.
  return (
    <Suspense fallback={<View style={style} />}>
      <Camera
        style={style}
        cameraType={CameraType.Back}
        resizeMode="cover"
        scanBarcode
        scanThrottleDelay={SCAN_INTERVAL_MS}
        onReadCode={event => onScan(event.nativeEvent.codeStringValue)}
      />
    </Suspense>
  );
}

export const scanner = {
  requestPermission: requestCameraPermission,
  ScannerView,
};
