const SLICE_DURATION_MS = 12;

export interface TimeSlice {
  /** Lets the event loop handle touches and rendering once the slice's duration has elapsed. */
  yieldIfElapsed(): Promise<void>;
}

let lastResumption: Promise<unknown> = Promise.resolve();

/** Resumes one computation per turn of the event loop, so that concurrent slices do not add up. */
function waitForTurn(): Promise<unknown> {
  lastResumption = lastResumption.then(() => new Promise((resolve) => setTimeout(resolve, 0)));
  return lastResumption;
}

/** Divides a long computation into short tasks. A short computation never waits for a timer. */
export function startTimeSlice(): TimeSlice {
  let startTime = performance.now();
  return {
    async yieldIfElapsed() {
      if (performance.now() - startTime < SLICE_DURATION_MS) return;
      await waitForTurn();
      startTime = performance.now();
    },
  };
}
