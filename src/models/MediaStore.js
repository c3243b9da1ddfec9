import {observable, runInAction} from 'mobx';

const MEDIA_DIRECTORY = 'media';

/** Downloads the server's pictures with the session's token and keeps them for offline use. */
export class MediaStore {
  urisByUrl = observable.map();
  requestedUrls = new Set();

  constructor(businessStore) {
    this.client = businessStore.client;
    this.files = businessStore.root.services.files;
  }

  /** Returns the local URI of a `/media/...` address once `load` has finished. */
  getUri(url) {
    return this.urisByUrl.get(url);
  }

  async load(url) {
    if (this.requestedUrls.has(url)) {
      return;
    }
    this.requestedUrls.add(url);
    // A media address never changes its content, so a saved file is always current.
    const path = `${MEDIA_DIRECTORY}/${url.split('/').at(-1)}`;
    try {
      const uri =
        (await this.files.getFileUri(path)) ??
        (await this.client.download(url, path));
      runInAction(() => this.urisByUrl.set(url, uri));
    } catch {
      // The placeholder stays, and the next call tries again.
      this.requestedUrls.delete(url);
    }
  }

  clear() {
    return this.files.deleteDirectory(MEDIA_DIRECTORY);
  }
}
