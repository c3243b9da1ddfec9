import fc from 'fast-check';
import {createIncrementalSorter, memoizeByRow} from './rows';

const compareKeys = (a, b) => a.key - b.key;
const buildRows = count => Array.from({length: count}, (_, key) => ({key}));

test('memoizeByRow derives a value once for each row object', () => {
  const derive = jest.fn(row => row.key);
  const getKey = memoizeByRow(derive);
  const row = {key: 0};

  expect([row, row, {key: 1}].map(getKey)).toEqual([0, 0, 1]);
  expect(derive).toHaveBeenCalledTimes(2);
});

test('an incremental sort equals a full sort after any additions and removals', () => {
  const rowSets = fc.array(fc.shuffledSubarray(buildRows(30)));
  fc.assert(
    fc.property(rowSets, rowLists => {
      const sortRows = createIncrementalSorter(compareKeys);
      // Comparing after the last call also shows that no earlier result was mutated.
      expect(rowLists.map(sortRows)).toEqual(
        rowLists.map(rows => [...rows].sort(compareKeys)),
      );
    }),
  );
});

test('replacing one row of 1,000 takes at most 10 comparisons', () => {
  const compareRows = jest.fn(compareKeys);
  const sortRows = createIncrementalSorter(compareRows);
  const rows = buildRows(1000);
  sortRows(rows);
  compareRows.mockClear();

  sortRows([...rows.slice(1), {key: 500.5}]);

  expect(compareRows.mock.calls.length).toBeLessThanOrEqual(10);
});
