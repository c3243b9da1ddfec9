import fs from 'node:fs';

import * as FileSystem from '@dr.pogodin/react-native-fs';

import {files} from './files';

// Backed by a real directory. As on iOS, moveFile does not overwrite and unlink
// rejects a missing path.
jest.mock('@dr.pogodin/react-native-fs', () => {
  const {existsSync, mkdtempSync, promises} = require('node:fs');
  return {
    DocumentDirectoryPath: mkdtempSync(`${require('node:os').tmpdir()}/files-`),
    copyFile: promises.copyFile,
    downloadFile: jest.fn(),
    exists: async path => existsSync(path),
    mkdir: path => promises.mkdir(path, {recursive: true}),
    moveFile: (from, to) =>
      promises.link(from, to).then(() => promises.unlink(from)),
    unlink: path => promises.rm(path, {recursive: true}),
  };
});

const ROOT = FileSystem.DocumentDirectoryPath;
const PATH = 'proofs/1.jpg';
const PHOTO_URL = 'https://api.example.com/media/1.jpg';

const readContent = () => fs.readFileSync(`${ROOT}/${PATH}`, 'utf8');
const listProofs = () => fs.readdirSync(`${ROOT}/proofs`);

function saveContent(content) {
  fs.writeFileSync(`${ROOT}/my photo.jpg`, content);
  return files.saveFile(PATH, `file://${ROOT}/my%20photo.jpg`);
}

function mockDownload(createPromise) {
  FileSystem.downloadFile.mockImplementation(options => {
    fs.writeFileSync(options.toFile, 'downloaded');
    return {jobId: 1, promise: createPromise(options)};
  });
}

beforeEach(() => fs.mkdirSync(ROOT, {recursive: true}));
afterEach(() => fs.rmSync(ROOT, {recursive: true}));

test('saveFile copies a percent-encoded URI into a new directory', async () => {
  await saveContent('first');

  expect(readContent()).toBe('first');
});

test('saveFile replaces an existing file', async () => {
  await saveContent('first');
  await saveContent('second');

  expect(readContent()).toBe('second');
});

test('getFileUri returns the URI of a saved file', async () => {
  await saveContent('first');

  expect(await files.getFileUri(PATH)).toBe(`file://${ROOT}/${PATH}`);
});

test('downloadFile sends the headers and stores the response', async () => {
  const headers = {Authorization: 'Bearer token-1'};
  mockDownload(async () => ({statusCode: 200}));

  await files.downloadFile(PATH, PHOTO_URL, headers);

  expect(FileSystem.downloadFile).toHaveBeenLastCalledWith(
    expect.objectContaining({fromUrl: PHOTO_URL, headers}),
  );
  expect(readContent()).toBe('downloaded');
});

test('a 404 rejects with its status and keeps the existing file', async () => {
  await saveContent('first');
  mockDownload(async () => ({statusCode: 404}));

  await expect(files.downloadFile(PATH, PHOTO_URL)).rejects.toMatchObject({
    status: 404,
  });
  expect(readContent()).toBe('first');
});

test('a network error rejects and leaves no partial file', async () => {
  mockDownload(() => Promise.reject(new Error('timeout')));

  await expect(files.downloadFile(PATH, PHOTO_URL)).rejects.toThrow('timeout');
  expect(listProofs()).toEqual([]);
});

test('a resumable interruption rejects', async () => {
  mockDownload(({resumable}) => new Promise(() => resumable({jobId: 1})));

  await expect(files.downloadFile(PATH, PHOTO_URL)).rejects.toThrow(
    'interrupted',
  );
});

test.each([
  ['deleteFile', PATH],
  ['deleteDirectory', 'proofs'],
])('%s removes %s and is idempotent', async (method, path) => {
  await saveContent('first');

  await files[method](path);
  await files[method](path);

  expect(await files.getFileUri(PATH)).toBeNull();
});

test('createUploadPart returns the fields that FormData reads', async () => {
  const part = {uri: 'file:///1.jpg', name: '1.jpg', type: 'image/jpeg'};

  expect(await files.createUploadPart({...part, size: 5})).toEqual(part);
});
