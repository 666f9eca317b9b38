import { createRowLayouts } from './rowLayouts';

const rows = [{ id: 'a' }, { id: 'b' }, { id: 'c' }];

test('an unmeasured row has the estimated height', () => {
  expect(createRowLayouts(50).getOffset(rows, 2)).toBe(100);
});

test('measuring a row moves the rows below it', () => {
  const layouts = createRowLayouts(50);
  layouts.getOffset(rows, 2);
  layouts.setRowHeight(rows, 0, 80);
  expect(layouts.getOffset(rows, 2)).toBe(130);
});

test('the first row starts below the header', () => {
  const layouts = createRowLayouts(50);
  layouts.setHeaderHeight(200);
  expect(layouts.getOffset(rows, 0)).toBe(200);
});

test('a row keeps its height when its index changes', () => {
  const layouts = createRowLayouts(50);
  layouts.setRowHeight(rows, 1, 80);
  expect(layouts.getOffset(rows.slice(1), 1)).toBe(80);
});

test.each([
  [-100, 49, { start: 0, end: 1 }],
  [49, 50, { start: 0, end: 2 }],
  [50, 1000, { start: 1, end: 3 }],
  [500, 1000, { start: 2, end: 3 }],
])('findRange(%i, %i) returns %j', (top, bottom, expected) => {
  expect(createRowLayouts(50).findRange(rows, top, bottom)).toEqual(expected);
});

test('findRange returns an empty range for an empty list', () => {
  expect(createRowLayouts(50).findRange([], 0, 1000)).toEqual({ start: 0, end: 0 });
});
