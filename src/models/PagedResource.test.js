import {PagedResource} from './PagedResource';

const PAGES = {
  first: {items: [{id: 'a'}, {id: 'b'}], nextCursor: 'second'},
  second: {items: [{id: 'b'}, {id: 'c'}], nextCursor: null},
};

async function loadFirstPage() {
  const fetchPage = jest.fn(async (cursor = 'first') => PAGES[cursor]);
  const resource = new PagedResource(fetchPage);
  await resource.load();
  return {resource, fetchPage};
}

const listIds = resource => resource.data.items.map(({id}) => id);

test('the next page adds each row once', async () => {
  const {resource} = await loadFirstPage();

  await resource.loadMore();

  expect(listIds(resource)).toEqual(['a', 'b', 'c']);
});

test('a reload keeps the number of pages', async () => {
  const {resource} = await loadFirstPage();
  await resource.loadMore();

  await resource.load();

  expect(listIds(resource)).toEqual(['a', 'b', 'c']);
});

test('a failed page keeps the loaded rows and reports the error', async () => {
  const {resource, fetchPage} = await loadFirstPage();
  const error = new Error('Network Error');
  fetchPage.mockRejectedValueOnce(error);

  await resource.loadMore();

  expect(listIds(resource)).toEqual(['a', 'b']);
  expect(resource.error).toBe(error);
});
