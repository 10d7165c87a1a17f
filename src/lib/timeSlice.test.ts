import { startTimeSlice } from './timeSlice';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('starts no timer before the slice has elapsed', async () => {
  await startTimeSlice().yieldIfElapsed();

  expect(jest.getTimerCount()).toBe(0);
});

it('lets other work run between the slices of concurrent computations', async () => {
  const events = [];
  const [firstSlice, secondSlice] = [startTimeSlice(), startTimeSlice()];
  jest.advanceTimersByTime(100);

  firstSlice.yieldIfElapsed().then(() => events.push('first'));
  secondSlice.yieldIfElapsed().then(() => events.push('second'));
  await Promise.resolve();
  setTimeout(() => events.push('touch'), 0);
  await jest.runAllTimersAsync();

  expect(events).toEqual(['first', 'touch', 'second']);
});
