// Builds the release bundle of each platform, compiles it with Hermes, and fails
// if it contains a module from dev/. No platform SDK is required.
import {execFileSync} from 'node:child_process';
import {mkdtempSync, readFileSync, rmSync, statSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {fileURLToPath} from 'node:url';

const PLATFORMS = ['ios', 'android'];
const API_URL = 'https://api.jualan.example';
const HERMESC_BY_HOST = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const devDirectory = path.dirname(fileURLToPath(import.meta.url));
const projectDirectory = path.dirname(devDirectory);
const packagesDirectory = path.join(projectDirectory, 'node_modules');

function buildBundle(platform, bundlePath) {
  execFileSync(
    process.execPath,
    [
      path.join(packagesDirectory, 'react-native/cli.js'),
      'bundle',
      `--platform=${platform}`,
      '--dev=false',
      // The native builds also leave minification to Hermes.
      '--minify=false',
      '--entry-file=index.js',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
    ],
    {
      cwd: projectDirectory,
      env: {...process.env, JUALAN_API_URL: API_URL},
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
}

function checkBundle(platform, bundlePath) {
  const {sources} = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const devModules = sources.filter(source =>
    path.resolve(projectDirectory, source).startsWith(devDirectory + path.sep),
  );
  if (devModules.length > 0) {
    throw new Error(
      `The ${platform} bundle contains dev/ modules: ${devModules.join(', ')}`,
    );
  }
  if (!readFileSync(bundlePath, 'utf8').includes(API_URL)) {
    throw new Error(`The ${platform} bundle does not contain JUALAN_API_URL.`);
  }
}

function compileBundle(bundlePath) {
  const bytecodePath = `${bundlePath}.hbc`;
  execFileSync(
    path.join(
      packagesDirectory,
      'hermes-compiler/hermesc',
      HERMESC_BY_HOST[process.platform],
    ),
    // As in the native builds, the debug information goes to a source map.
    [
      '-emit-binary',
      '-O',
      '-w',
      '-output-source-map',
      '-out',
      bytecodePath,
      bundlePath,
    ],
    {stdio: 'inherit'},
  );
  return bytecodePath;
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'jualan-bundles-'));
try {
  for (const platform of PLATFORMS) {
    const bundlePath = path.join(outputDirectory, `${platform}.bundle`);
    buildBundle(platform, bundlePath);
    checkBundle(platform, bundlePath);
    const megabytes = statSync(compileBundle(bundlePath)).size / 1e6;
    console.log(`${platform}: ${megabytes.toFixed(2)} MB of Hermes bytecode`);
  }
} finally {
  rmSync(outputDirectory, {recursive: true});
}
