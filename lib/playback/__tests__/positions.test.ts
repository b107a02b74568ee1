import { hasReachedEnd, SavedPositions } from '../positions';

function createPositions() {
  let state = [];
  const store = {
    getState: () => state,
    updateState: jest.fn(async (update) => void (state = update(state))),
  };
  return { positions: new SavedPositions(store), store };
}

function buildUpdate(positionSec, overrides) {
  return { itemType: 'sermon', itemId: 'first', positionSec, durationSec: 3600, ...overrides };
}

test.each([
  [750, 3600, false],
  [3300, 3600, false],
  [3570, 3600, true],
  [270, 300, true],
  [5, 30, false],
  [12, 0, true],
])('a stream that ends at %i s of %i s is complete: %s', (positionSec, durationSec, expected) => {
  expect(hasReachedEnd(positionSec, durationSec)).toBe(expected);
});

test('a minute of progress events is written twelve times', () => {
  const { positions, store } = createPositions();

  for (let index = 1; index <= 600; index += 1) positions.trackPosition(buildUpdate(index / 10));

  expect(store.updateState).toHaveBeenCalledTimes(12);
});

test('a movie and a sermon with the same id have separate positions', () => {
  const { positions } = createPositions();

  positions.savePosition(buildUpdate(750));
  positions.savePosition(buildUpdate(90, { itemType: 'movie' }));

  expect(positions.getResumeSec('sermon', 'first')).toBe(750);
});

test('a finished item starts from the beginning', () => {
  const { positions } = createPositions();

  positions.markFinished(buildUpdate(3600));

  expect(positions.getResumeSec('sermon', 'first')).toBe(0);
});

test('a finished item stays finished when it is opened but not played', () => {
  const { positions, store } = createPositions();
  positions.markFinished(buildUpdate(3600));

  positions.savePosition(buildUpdate(0));

  expect(store.getState()).toMatchObject([{ isFinished: true }]);
});

test('the 501st position replaces the least recently played one', () => {
  const { positions } = createPositions();

  for (let index = 0; index <= 500; index += 1) {
    positions.savePosition(buildUpdate(60, { itemId: `sermon-${index}` }));
  }

  expect(positions.getResumeSec('sermon', 'sermon-0')).toBe(0);
  expect(positions.getResumeSec('sermon', 'sermon-1')).toBe(60);
});
