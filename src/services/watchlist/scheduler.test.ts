import { createScheduler } from './scheduler';

jest.useFakeTimers();
jest.spyOn(Math, 'random').mockReturnValue(0);

test('requests during a run cause one more run', async () => {
  const task = jest.fn().mockResolvedValue(undefined);
  const requestRun = createScheduler(task, new AbortController().signal);

  await Promise.all([requestRun(), requestRun(), requestRun()]);

  expect(task).toHaveBeenCalledTimes(2);
});

test('a second run does not start before the first ends', () => {
  const task = jest.fn(() => new Promise<void>(() => {}));
  const requestRun = createScheduler(task, new AbortController().signal);

  requestRun();
  requestRun();

  expect(task).toHaveBeenCalledTimes(1);
});

test('failures are retried with doubling delays until one run succeeds', async () => {
  const startTimeMs = Date.now();
  const runTimesMs: number[] = [];
  const task = async () => {
    runTimesMs.push(Date.now() - startTimeMs);
    if (runTimesMs.length < 4) throw new Error('Failed.');
  };

  await createScheduler(task, new AbortController().signal)();
  await jest.advanceTimersByTimeAsync(120_000);

  expect(runTimesMs).toEqual([0, 1000, 3000, 7000]);
});

test('aborting cancels the retry', async () => {
  const controller = new AbortController();
  const task = jest.fn().mockRejectedValue(new Error('Failed.'));
  await createScheduler(task, controller.signal)();

  controller.abort();
  await jest.advanceTimersByTimeAsync(120_000);

  expect(task).toHaveBeenCalledTimes(1);
});
