/** Stands in for the `files` service. It tracks which paths exist, not their content. */
export class MemoryFiles {
  paths = new Set();

  async saveFile(path) {
    this.paths.add(path);
  }

  async downloadFile(path) {
    this.paths.add(path);
  }

  async getFileUri(path) {
    return this.paths.has(path) ? `file:///${path}` : null;
  }

  async deleteFile(path) {
    this.paths.delete(path);
  }

  async deleteDirectory(directory) {
    this.paths = new Set(
      [...this.paths].filter(path => !path.startsWith(`${directory}/`)),
    );
  }

  async createUploadPart({name, type}) {
    return new Blob([name], {type});
  }
}
