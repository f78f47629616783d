import getPopoverPosition from './getPopoverPosition';

const placeAt = (x, y) =>
  getPopoverPosition(
    { x, y, width: 40, height: 40 },
    { width: 1024, height: 768 },
    240,
  );

test('a panel opens below its anchor, aligned at the left', () => {
  expect(placeAt(100, 100)).toMatchObject({ left: 100, top: 144 });
});

test('a panel opens above an anchor near the bottom', () => {
  expect(placeAt(100, 700)).toMatchObject({ bottom: 72 });
});

test('a panel is aligned at the right of an anchor near the right edge', () => {
  expect(placeAt(960, 100)).toMatchObject({ left: 760 });
});
