import { createRowLayouts } from './rowLayouts';

const rows = [{ id: 'a' }, { id: 'b' }, { id: 'c' }];

test('an unmeasured row has the estimated height', () => {
  expect(createRowLayouts(50).getLayout(rows, 2)).toEqual({ index: 2, offset: 100, length: 50 });
});

test('measuring a row moves the rows below it', () => {
  const layouts = createRowLayouts(50);
  layouts.getLayout(rows, 2);
  layouts.setRowHeight('a', 80);
  expect(layouts.getLayout(rows, 2).offset).toBe(130);
});

test('the first row starts below the header', () => {
  const layouts = createRowLayouts(50);
  layouts.setHeaderHeight(200);
  expect(layouts.getLayout(rows, 0).offset).toBe(200);
});

test('a row keeps its height when its index changes', () => {
  const layouts = createRowLayouts(50);
  layouts.setRowHeight('b', 80);
  expect(layouts.getLayout(rows.slice(1), 0).length).toBe(80);
});

test.each([
  [0, 0],
  [49, 0],
  [50, 1],
  [150, -1],
])('findIndexAt(%i) returns %i', (scrollOffset, expected) => {
  expect(createRowLayouts(50).findIndexAt(rows, scrollOffset)).toBe(expected);
});
