/** Counted in frames, because a busy machine stretches frames and rendering alike. */
const STABLE_FRAME_COUNT = 8;
/** A screen with a looping animation never becomes stable. */
const MAX_FRAME_COUNT = 150;

/** Resolves when fonts have loaded and the DOM has stopped changing. */
export async function waitUntilStable(): Promise<void> {
  let stableFrameCount = 0;
  const observer = new MutationObserver(() => (stableFrameCount = 0));
  observer.observe(document.body, {
    attributes: true,
    characterData: true,
    childList: true,
    subtree: true,
  });
  await document.fonts.ready;
  for (let index = 0; index < MAX_FRAME_COUNT && stableFrameCount < STABLE_FRAME_COUNT; index++) {
    // Playwright's clock turns `requestAnimationFrame` into a timer. An animation needs a real frame.
    await document.body.animate([], { duration: 1 }).finished;
    stableFrameCount += 1;
  }
  observer.disconnect();
}
