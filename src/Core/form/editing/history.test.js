import { createHistory, recordEdit, redoEdit, undoEdit } from '.';

const recordAll = (edits, history = createHistory('start')) =>
  edits.reduce(
    (current, [value, mergeKey]) => recordEdit(current, () => value, mergeKey),
    history,
  );

test('undo and redo step through the edits', () => {
  const history = undoEdit(recordAll([['first'], ['second']]));

  expect(history.present).toBe('first');
  expect(redoEdit(history).present).toBe('second');
});

test('keystrokes in one input are one step', () => {
  expect(
    undoEdit(
      recordAll([
        ['a', 'label'],
        ['ab', 'label'],
      ]),
    ).present,
  ).toBe('start');
});

test('an edit after an undo discards the undone steps', () => {
  const history = recordAll(
    [['other', 'label']],
    undoEdit(recordAll([['first'], ['second', 'label']])),
  );

  expect(redoEdit(history).present).toBe('other');
  expect(undoEdit(history).present).toBe('first');
});

test('undo without an edit changes nothing', () => {
  expect(undoEdit(createHistory('start')).present).toBe('start');
});
