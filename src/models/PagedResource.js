import {RemoteResource} from './RemoteResource';

/** A `RemoteResource` of `{items, nextCursor}` pages. `fetchPage` takes a cursor, or undefined for the first page. */
export class PagedResource extends RemoteResource {
  pageCount = 1;

  constructor(fetchPage) {
    super(() => this.fetchLoadedPages());
    this.fetchPage = fetchPage;
  }

  /** A reload fetches as many pages as are shown, so that the list keeps its scroll position. */
  async fetchLoadedPages() {
    let data = await this.fetchPage();
    for (let index = 1; index < this.pageCount && data.nextCursor; index++) {
      data = await this.appendNextPage(data);
    }
    return data;
  }

  async appendNextPage({items, nextCursor}) {
    const page = await this.fetchPage(nextCursor);
    // A row whose sort key changed between two requests can be in both pages.
    const knownIds = new Set(items.map(({id}) => id));
    const newItems = page.items.filter(({id}) => !knownIds.has(id));
    return {...page, items: [...items, ...newItems]};
  }

  /** Never rejects; see `error`. */
  async loadMore() {
    if (this.isLoading || !this.data?.nextCursor) {
      return;
    }
    await this.runRequest(async () => ({
      data: await this.appendNextPage(this.data),
      pageCount: this.pageCount + 1,
    }));
  }
}
