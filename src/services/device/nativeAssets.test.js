import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../../..');

const readProjectFile = relativePath =>
  readFileSync(path.join(PROJECT_DIRECTORY, relativePath));

const listAssets = (directory, extension) =>
  readdirSync(path.join(PROJECT_DIRECTORY, 'src/assets', directory)).filter(
    name => name.endsWith(extension),
  );

const FONTS = listAssets('fonts', '.ttf');

describe.each([
  ...FONTS.map(name => [name, 'fonts', 'assets/fonts']),
  ...listAssets('sounds', '.wav').map(name => [name, 'sounds', 'res/raw']),
])('%s', (name, directory, androidDirectory) => {
  test('has an identical copy in the Android project', () => {
    const original = readProjectFile(`src/assets/${directory}/${name}`);
    const copy = readProjectFile(
      `android/app/src/main/${androidDirectory}/${name}`,
    );

    expect(copy.equals(original)).toBe(true);
  });

  test('is a resource of the Xcode target', () => {
    expect(
      readProjectFile('ios/Jualan.xcodeproj/project.pbxproj').toString(),
    ).toContain(`/* ${name} in Resources */,`);
  });
});

test.each([...FONTS, 'MaterialDesignIcons.ttf'])(
  'Info.plist registers %s',
  name => {
    expect(readProjectFile('ios/Jualan/Info.plist').toString()).toContain(
      `<string>${name}</string>`,
    );
  },
);
