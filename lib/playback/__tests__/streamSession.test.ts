import fc from 'fast-check';

import { DOWNLOAD, FILE, LIVE, openStream, playStream } from './streamFixtures';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('starting', () => {
  test('a stream is loading until its position advances', () => {
    const { session, getStatus } = openStream(FILE);
    expect(getStatus()).toBe('loading');

    session.reportProgress();

    expect(getStatus()).toBe('playing');
  });

  test.each([
    [14_999, 'loading'],
    [15_000, 'unavailable'],
  ])('after %i ms without progress a new stream is %s', (elapsedMs, expectedStatus) => {
    const { getStatus } = openStream(LIVE);

    jest.advanceTimersByTime(elapsedMs);

    expect(getStatus()).toBe(expectedStatus);
  });

  test('a slow first load is not restarted', () => {
    const { player } = openStream(LIVE);

    jest.advanceTimersByTime(14_000);

    expect(player.load).toHaveBeenCalledTimes(1);
  });

  test('a timeout pauses the player, so that it cannot start later by itself', () => {
    const { player } = openStream(FILE);

    jest.advanceTimersByTime(15_000);

    expect(player.pause).toHaveBeenCalled();
  });

  test('an error before any progress makes the stream unavailable at once', () => {
    const { session, getStatus } = openStream(FILE);

    session.reportError();

    expect(getStatus()).toBe('unavailable');
  });

  test('a retry loads the source again', () => {
    const { session, player } = openStream(FILE);
    session.reportError();

    session.resume();

    expect(player.load).toHaveBeenCalledTimes(2);
  });

  test('a stream opened offline has no connection', () => {
    expect(openStream(FILE, 'offline').getStatus()).toBe('noConnection');
  });

  test.each(['offline', 'restricted'])('a download loads while the network is %s', (access) => {
    expect(openStream(DOWNLOAD, access).player.load).toHaveBeenCalledTimes(1);
  });
});

describe('pausing', () => {
  test('a paused stream never times out', () => {
    const { session, getStatus } = playStream(FILE);

    session.pause();
    jest.advanceTimersByTime(60_000);

    expect(getStatus()).toBe('paused');
  });

  test.each([
    ['a file continues from its buffer', FILE, 0],
    ['a live stream reloads', LIVE, 1],
  ])('on resume %s', (_title, source, expectedLoadCount) => {
    const { session, player } = playStream(source);

    session.pause();
    session.resume();

    expect(player.load).toHaveBeenCalledTimes(expectedLoadCount);
  });

  test('no player or network event restarts a stream that the user paused', () => {
    const events = [
      (stream) => stream.session.reportProgress(),
      (stream) => stream.session.reportStall(),
      (stream) => stream.session.reportError(),
      (stream) => stream.setAccess('offline'),
      (stream) => stream.setAccess('allowed'),
      (stream) => stream.setAccess('restricted'),
      () => jest.advanceTimersByTime(8000),
    ];
    const eventSequence = fc.array(fc.constantFrom(...events));

    fc.assert(
      fc.property(
        fc.constantFrom(FILE, LIVE),
        eventSequence,
        eventSequence,
        (source, before, after) => {
          const stream = openStream(source);
          before.forEach((emitEvent) => emitEvent(stream));
          stream.session.pause();
          stream.player.load.mockClear();

          after.forEach((emitEvent) => emitEvent(stream));

          expect(stream.getStatus()).toBe('paused');
          expect(stream.player.load).not.toHaveBeenCalled();
        },
      ),
    );
  });
});

describe('Wi-Fi only', () => {
  test('nothing loads on mobile data before the user answers', () => {
    const { player, getStatus } = openStream(FILE, 'restricted');

    expect(getStatus()).toBe('waitingForWifi');
    expect(player.load).not.toHaveBeenCalled();
  });

  test.each([
    [true, 'loading'],
    [false, 'paused'],
  ])('the answer %s leaves the stream %s', async (isAllowed, expectedStatus) => {
    const { answerQuestion, getStatus } = openStream(FILE, 'restricted');

    await answerQuestion(isAllowed);

    expect(getStatus()).toBe(expectedStatus);
  });

  test('leaving Wi-Fi pauses the player and asks', () => {
    const { player, questions, setAccess } = playStream(LIVE);

    setAccess('restricted');

    expect(player.pause).toHaveBeenCalled();
    expect(questions).toHaveLength(1);
  });

  test('an outage that ends on mobile data asks instead of reloading', () => {
    const { session, player, questions, setAccess } = playStream(LIVE);
    setAccess('offline');
    session.reportStall();

    setAccess('restricted');

    expect(player.load).not.toHaveBeenCalled();
    expect(questions).toHaveLength(1);
  });

  test('the return of Wi-Fi withdraws the question and loads', () => {
    const { player, questions, setAccess } = openStream(FILE, 'restricted');

    setAccess('allowed');

    expect(questions[0].signal.aborted).toBe(true);
    expect(player.load).toHaveBeenCalledTimes(1);
  });

  test('consent lasts through a pause of the same item', async () => {
    const { session, questions, answerQuestion } = openStream(FILE, 'restricted');
    await answerQuestion(true);

    session.pause();
    session.resume();

    expect(questions).toHaveLength(1);
  });

  test('consent does not carry over to the next item', async () => {
    const { session, questions, answerQuestion } = openStream(FILE, 'restricted');
    await answerQuestion(true);

    session.open(FILE);

    expect(questions).toHaveLength(2);
  });

  test('consent ends when the phone joins Wi-Fi', async () => {
    const { questions, answerQuestion, setAccess } = openStream(LIVE, 'restricted');
    await answerQuestion(true);

    setAccess('allowed');
    setAccess('restricted');

    expect(questions).toHaveLength(2);
  });
});
