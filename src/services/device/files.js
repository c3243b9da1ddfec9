import * as FileSystem from '@dr.pogodin/react-native-fs';
import {v4 as generateId} from 'uuid';

// Callers store relative paths, because iOS moves the container on update.
function getAbsolutePath(path) {
  return `${FileSystem.DocumentDirectoryPath}/${path}`;
}

// react-native-fs strips the scheme of a file URI but does not decode it.
function decodeFileUri(uri) {
  return decodeURIComponent(uri.replace(/^file:\/\//, ''));
}

function encodeFileUri(absolutePath) {
  return `file://${absolutePath.split('/').map(encodeURIComponent).join('/')}`;
}

async function deleteIfPresent(absolutePath) {
  if (await FileSystem.exists(absolutePath)) {
    await FileSystem.unlink(absolutePath);
  }
}

/** Publishes the output of writeContent at absolutePath only once complete. */
async function writeAtomically(absolutePath, writeContent) {
  const directory = absolutePath.slice(0, absolutePath.lastIndexOf('/'));
  const temporaryPath = `${directory}/${generateId()}.partial`;
  await FileSystem.mkdir(directory, {NSURLIsExcludedFromBackupKey: true});
  try {
    await writeContent(temporaryPath);
    // moveFile does not overwrite on iOS.
    await deleteIfPresent(absolutePath);
    await FileSystem.moveFile(temporaryPath, absolutePath);
  } finally {
    await deleteIfPresent(temporaryPath);
  }
  return encodeFileUri(absolutePath);
}

function copyAtomically(absolutePath, sourceUri) {
  return writeAtomically(absolutePath, temporaryPath =>
    FileSystem.copyFile(decodeFileUri(sourceUri), temporaryPath),
  );
}

async function downloadToPath(toFile, fromUrl, headers) {
  const {statusCode} = await new Promise((resolve, reject) => {
    FileSystem.downloadFile({
      fromUrl,
      toFile,
      headers,
      cacheable: false,
      // On iOS an interrupted download calls this and never settles its promise.
      resumable: () => reject(new Error('The download was interrupted.')),
    }).promise.then(resolve, reject);
  });
  if (statusCode !== 200) {
    const error = new Error(`The download returned status ${statusCode}.`);
    error.status = statusCode;
    throw error;
  }
}

/** Copies sourceUri to path in the cache directory and returns the new URI. */
export function copyToCache(path, sourceUri) {
  return copyAtomically(`${FileSystem.CachesDirectoryPath}/${path}`, sourceUri);
}

export function deleteFromCache(path) {
  return deleteIfPresent(`${FileSystem.CachesDirectoryPath}/${path}`);
}

export const files = {
  saveFile: (path, sourceUri) =>
    copyAtomically(getAbsolutePath(path), sourceUri),

  downloadFile: (path, url, headers) =>
    writeAtomically(getAbsolutePath(path), temporaryPath =>
      downloadToPath(temporaryPath, url, headers),
    ),

  async getFileUri(path) {
    const absolutePath = getAbsolutePath(path);
    const isPresent = await FileSystem.exists(absolutePath);
    return isPresent ? encodeFileUri(absolutePath) : null;
  },

  deleteFile: path => deleteIfPresent(getAbsolutePath(path)),

  deleteDirectory: path => deleteIfPresent(getAbsolutePath(path)),

  createUploadPart: async ({uri, name, type}) => ({uri, name, type}),
};
