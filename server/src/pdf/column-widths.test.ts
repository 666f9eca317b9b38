import { allocateColumnWidths } from './column-widths';

const createColumn = (...cellWidths) => ({ minWidth: 20, cellWidths });

test('columns that all fit are scaled to fill the table', () => {
  expect(allocateColumnWidths([createColumn(50), createColumn(100)], 300)).toEqual([100, 200]);
});

test('one wide cell wraps, so that a column whose every cell is wide need not', () => {
  expect(allocateColumnWidths([createColumn(40, 40, 100), createColumn(220, 220, 220)], 300)).toEqual([80, 220]);
});

test('a column keeps the width of its longest word', () => {
  const columns = [{ minWidth: 100, cellWidths: [0, 0, 100] }, createColumn(400, 400, 400)];
  expect(allocateColumnWidths(columns, 300)).toEqual([100, 200]);
});

test('a narrow column is not wrapped', () => {
  expect(allocateColumnWidths([createColumn(30, 30, 70), createColumn(400, 400, 400)], 300)).toEqual([70, 230]);
});
