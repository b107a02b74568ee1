import { raceWithTimeout, TimeoutError } from '../timeout';

jest.useFakeTimers();

test('a promise that never settles is rejected after the timeout', async () => {
  const race = raceWithTimeout(new Promise(() => {}), 15_000);

  jest.advanceTimersByTime(15_000);

  await expect(race).rejects.toBeInstanceOf(TimeoutError);
});
