import { StreamSession } from '../streamSession';

export const FILE = { isLive: false, isLocal: false };
export const LIVE = { isLive: true, isLocal: false };
export const DOWNLOAD = { isLive: false, isLocal: true };

export function openStream(source, initialAccess = 'allowed') {
  let access = initialAccess;
  let notifyChange;
  const questions = [];
  const player = { load: jest.fn(), play: jest.fn(), pause: jest.fn() };
  const session = new StreamSession(player, {
    getAccess: () => access,
    subscribe: (listener) => (notifyChange = listener),
    requestMobileData: (signal) => new Promise((answer) => questions.push({ signal, answer })),
  });
  session.monitorNetwork();
  session.open(source);

  function setAccess(nextAccess) {
    access = nextAccess;
    notifyChange();
  }
  async function answerQuestion(isAllowed) {
    questions.at(-1).answer(isAllowed);
    await jest.advanceTimersByTimeAsync(0);
  }
  return {
    session,
    player,
    questions,
    setAccess,
    answerQuestion,
    getStatus: session.store.getState,
  };
}

export function playStream(source) {
  const stream = openStream(source);
  jest.advanceTimersByTime(1000);
  stream.session.reportProgress();
  stream.player.load.mockClear();
  return stream;
}
