import Sound from 'react-native-sound';

export function getSoundFileName(name) {
  return `${name}.wav`;
}

/** Resolves when playback ends. Rejects if the sound cannot be loaded. */
export function playBundledSound(name) {
  // Ambient obeys the silent switch on iOS and the notification volume on Android.
  Sound.setCategory('Ambient');
  return new Promise((resolve, reject) => {
    const sound = new Sound(
      getSoundFileName(name),
      Sound.MAIN_BUNDLE,
      error => {
        if (error) {
          reject(new Error(`Sound ${name} failed to load.`, {cause: error}));
          return;
        }
        sound.play(() => {
          sound.release();
          resolve();
        });
      },
    );
  });
}
