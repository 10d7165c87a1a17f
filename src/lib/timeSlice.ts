const SLICE_DURATION_MS = 12;

export interface TimeSlice {
  /** Lets the event loop handle touches and rendering once the slice's duration has elapsed. */
  yieldIfElapsed(): Promise<void>;
}

/** Divides a long computation into short tasks. A short computation never waits for a timer. */
export function startTimeSlice(): TimeSlice {
  let startTime = performance.now();
  return {
    async yieldIfElapsed() {
      if (performance.now() - startTime < SLICE_DURATION_MS) return;
      await new Promise((resolve) => setTimeout(resolve, 0));
      startTime = performance.now();
    },
  };
}
