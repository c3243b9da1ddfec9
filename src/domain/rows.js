// Rows are immutable: a change replaces the row's object. Work done for a row can thus be reused.

/** Returns a function that calls `derive` once for each row. */
export function memoizeByRow(derive) {
  const values = new WeakMap();
  return row => {
    let value = values.get(row);
    if (value === undefined) {
      value = derive(row);
      values.set(row, value);
    }
    return value;
  };
}

function findInsertionIndex(sortedRows, row, compareRows) {
  let lowIndex = 0;
  let highIndex = sortedRows.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if (compareRows(sortedRows[middleIndex], row) <= 0) {
      lowIndex = middleIndex + 1;
    } else {
      highIndex = middleIndex;
    }
  }
  return lowIndex;
}

/**
 * Returns a function that sorts rows into a new array. It keeps its previous result, and compares
 * only the rows that were not in it, because a sale changes a few rows among thousands.
 */
export function createIncrementalSorter(compareRows) {
  let sortedRows = [];
  return rows => {
    const newRows = new Set(rows);
    const keptRows = sortedRows.filter(row => newRows.delete(row));
    if (newRows.size > keptRows.length) {
      sortedRows = [...rows].sort(compareRows);
    } else {
      for (const row of newRows) {
        keptRows.splice(findInsertionIndex(keptRows, row, compareRows), 0, row);
      }
      sortedRows = keptRows;
    }
    return sortedRows;
  };
}
