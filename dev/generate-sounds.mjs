// Synthesises the notification sounds and writes them to both native projects.
// Requires SoX. The output is deterministic 16-bit PCM WAV, which iOS and
// Android both accept as a notification sound.
import {execFileSync} from 'node:child_process';
import {copyFileSync, mkdirSync} from 'node:fs';
import path from 'node:path';
import {fileURLToPath} from 'node:url';

const SAMPLE_RATE = 44_100;
const ATTACK_SECONDS = 0.002;

// A timbre is a list of partials: [frequency ratio, amplitude, decay seconds].
const BELL = [
  [1, 1, 0.32],
  [1.003, 0.45, 0.36],
  [2.32, 0.3, 0.16],
  [3.76, 0.1, 0.07],
];
const BRONZE_BAR = [
  [1, 1, 0.38],
  [1.008, 0.55, 0.42],
  [2.72, 0.28, 0.13],
  [4.9, 0.08, 0.05],
];
const GONG = [
  [1, 1, 0.55],
  [1.012, 0.5, 0.55],
  [2, 0.4, 0.35],
  [2.94, 0.15, 0.2],
];
const CHIME = [
  [1, 1, 0.36],
  [2, 0.16, 0.2],
  [4, 0.04, 0.06],
];
// The modes of a circular membrane.
const DRUM = [
  [1, 1, 0.075],
  [1.59, 0.7, 0.055],
  [2.14, 0.55, 0.04],
  [2.65, 0.4, 0.03],
  [3.6, 0.25, 0.02],
];
// Dense inharmonic partials that decay at once, heard as a click.
const CLICK = Array.from({length: 24}, (_, index) => [
  1 + index ** 1.13 * 0.137,
  0.2 * (index % 2 ? -1 : 1) * Math.cos(index * index),
  0.012,
]);

// A note is [start seconds, timbre, frequency in hertz, gain].
const createDrumNotes = (start, frequency, gain) => [
  [start, DRUM, frequency, gain],
  [start, CLICK, frequency * 3, gain * 0.5],
];

const SOUNDS = {
  ka_ching: {
    seconds: 1.6,
    notes: [
      [0, CLICK, 900, 1],
      [0, DRUM, 330, 0.3],
      [0.055, CLICK, 1300, 0.7],
      [0.15, BELL, 1568, 0.55],
      [0.19, BELL, 2093, 0.8],
    ],
  },
  kompang: {
    seconds: 1.5,
    notes: [
      [0, 260, 1],
      [0.2, 440, 0.7],
      [0.3, 440, 0.6],
      [0.5, 260, 0.9],
      [0.6, 440, 0.7],
      [0.8, 440, 0.8],
      [1, 260, 1],
    ].flatMap(stroke => createDrumNotes(...stroke)),
  },
  gamelan: {
    seconds: 2.4,
    notes: [
      [0, BRONZE_BAR, 587, 0.6],
      [0.16, BRONZE_BAR, 698, 0.6],
      [0.32, BRONZE_BAR, 784, 0.6],
      [0.48, BRONZE_BAR, 1047, 0.55],
      [0.72, BRONZE_BAR, 932, 0.7],
      [0.72, GONG, 233, 0.5],
    ],
  },
  shop_bell: {
    seconds: 1.8,
    notes: [1, 0.75, 0.6, 0.4, 0.25].map((gain, index) => [
      index * 0.115,
      BELL,
      index % 2 ? 2217 : 1760,
      gain,
    ]),
  },
  soft_chime: {
    seconds: 1.9,
    notes: [
      [0, CHIME, 659, 0.7],
      [0.17, CHIME, 831, 0.7],
      [0.34, CHIME, 988, 0.8],
    ],
  },
};

function renderSamples({seconds, notes}) {
  // Headroom for summed partials; SoX normalises the result.
  const masterGain = 0.15;
  const samples = new Float32Array(Math.round(seconds * SAMPLE_RATE));
  for (const [start, timbre, frequency, gain] of notes) {
    const startIndex = Math.round(start * SAMPLE_RATE);
    for (let index = startIndex; index < samples.length; index++) {
      const time = (index - startIndex) / SAMPLE_RATE;
      const level = masterGain * gain * Math.min(1, time / ATTACK_SECONDS);
      for (const [ratio, amplitude, decay] of timbre) {
        const phase = 2 * Math.PI * frequency * ratio * time;
        samples[index] +=
          level * amplitude * Math.exp(-time / decay) * Math.sin(phase);
      }
    }
  }
  return samples;
}

function writeWavFile(samples, outputPath) {
  const inputOptions = `-R -t f32 -r ${SAMPLE_RATE} -c 1 - -b 16`.split(' ');
  const fadeOut = `fade h 0 ${samples.length}s 0.35`;
  const effects = `reverb 25 60 40 ${fadeOut} norm -2`.split(' ');
  execFileSync('sox', [...inputOptions, outputPath, ...effects], {
    input: Buffer.from(samples.buffer),
  });
}

const resolveProjectPath = relativePath =>
  fileURLToPath(new URL(`../${relativePath}`, import.meta.url));

// The Xcode project references the first directory; Android needs a resource.
const soundDirectory = resolveProjectPath('src/assets/sounds');
const androidDirectory = resolveProjectPath('android/app/src/main/res/raw');
mkdirSync(soundDirectory, {recursive: true});
mkdirSync(androidDirectory, {recursive: true});

for (const [name, sound] of Object.entries(SOUNDS)) {
  const outputPath = path.join(soundDirectory, `${name}.wav`);
  writeWavFile(renderSamples(sound), outputPath);
  copyFileSync(outputPath, path.join(androidDirectory, `${name}.wav`));
}
