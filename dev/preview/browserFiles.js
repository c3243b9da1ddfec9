// The `files` service on the browser's Cache API, which survives a reload as the phone's files do.
const openCache = () => caches.open('jualan-files');
const getCacheKey = path => `/files/${path}`;

export const browserFiles = {
  async saveFile(path, sourceUri) {
    const blob = await (await fetch(sourceUri)).blob();
    await (await openCache()).put(getCacheKey(path), new Response(blob));
  },

  async downloadFile(path, url, headers) {
    const response = await fetch(url, {headers});
    if (!response.ok) {
      const {status} = response;
      throw Object.assign(
        new Error(`The download failed with status ${status}.`),
        {status},
      );
    }
    await (await openCache()).put(getCacheKey(path), response);
  },

  async getFileUri(path) {
    const response = await (await openCache()).match(getCacheKey(path));
    return response ? URL.createObjectURL(await response.blob()) : null;
  },

  async deleteFile(path) {
    await (await openCache()).delete(getCacheKey(path));
  },

  async deleteDirectory(path) {
    const cache = await openCache();
    const requests = (await cache.keys()).filter(({url}) =>
      url.includes(getCacheKey(`${path}/`)),
    );
    await Promise.all(requests.map(request => cache.delete(request)));
  },

  async createUploadPart({uri, name, type}) {
    return new File([await (await fetch(uri)).blob()], name, {type});
  },
};
