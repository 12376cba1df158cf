import { FakeClock } from './fake-clock';

it('runs due timers in time order', async () => {
  const clock = new FakeClock(0);
  const firedAt: number[] = [];
  for (const delayMs of [30, 10, 99]) clock.startTimer(delayMs, () => firedAt.push(clock.now()));

  await clock.advance(50);

  expect(firedAt).toEqual([10, 30]);
});

it('runs a timer that a promise chain starts during the advance', async () => {
  const clock = new FakeClock(0);
  const callback = jest.fn();
  clock.startTimer(10, () => Promise.resolve().then(() => clock.startTimer(10, callback)));

  await clock.advance(20);

  expect(callback).toHaveBeenCalledTimes(1);
});

it('advances only as far as a promise needs', async () => {
  const clock = new FakeClock(0);
  clock.startTimer(9_000, jest.fn());

  await clock.advanceUntilSettled(new Promise<void>((resolve) => clock.startTimer(500, resolve)));

  expect(clock.now()).toBe(500);
});
