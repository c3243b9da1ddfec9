import {PermissionsAndroid, Platform, TurboModuleRegistry} from 'react-native';

/** Prompts if the user has not yet decided. Resolves true when granted. */
export async function requestCameraPermission() {
  if (Platform.OS === 'android') {
    const result = await PermissionsAndroid.request(
      PermissionsAndroid.PERMISSIONS.CAMERA,
    );
    return result === PermissionsAndroid.RESULTS.GRANTED;
  }
  // camera-kit 18 exports this module under a name that it no longer registers,
  // and the method of the same name on its Camera ref does not prompt.
  return TurboModuleRegistry.getEnforcing(
    'RNCameraKitModule',
  ).requestDeviceCameraAuthorization();
}
