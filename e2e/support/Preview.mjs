/** The preview's release build, held in memory so that a page can reload while it is offline. */
export class Preview {
  filesByUrl = new Map();

  static async load(origin) {
    const preview = new Preview();
    preview.origin = origin;
    preview.pageUrl = `${origin}/?release`;
    const html = (await preview.fetchFile(preview.pageUrl)).body.toString();
    preview.apiUrl = html.match(/data-api-url="(.+?)"/)[1];
    const filePaths = [...html.matchAll(/(?:src="|url\()(\/[^")]+)/g)].map(
      ([, filePath]) => filePath,
    );
    await Promise.all(
      filePaths.map(filePath => preview.fetchFile(origin + filePath)),
    );
    return preview;
  }

  async fetchFile(url) {
    if (!this.filesByUrl.has(url)) {
      const response = await fetch(url);
      const body = Buffer.from(await response.arrayBuffer());
      if (!response.ok) {
        throw new Error(
          `${url} answered with status ${response.status}: ${body.toString().slice(0, 1000)}`,
        );
      }
      this.filesByUrl.set(url, {
        body,
        contentType: response.headers.get('content-type') ?? undefined,
      });
    }
    return this.filesByUrl.get(url);
  }

  async serveTo(context) {
    await context.route(`${this.origin}/**`, async route =>
      route.fulfill(await this.fetchFile(route.request().url())),
    );
    // Links to couriers and WhatsApp open in a new tab, and no test may reach those hosts.
    await context.route(
      url => url.hostname !== '127.0.0.1',
      route => route.fulfill({body: ''}),
    );
  }
}
