import { shallow } from 'zustand/vanilla/shallow';

type Cleanup = () => void;

export function combineCleanups(cleanups: Cleanup[]): Cleanup {
  return () => cleanups.forEach((cleanup) => cleanup());
}

/**
 * The counterpart of React's `useEffect` for stores. Runs `effect` now, and again whenever the
 * result of `selectInputs` changes under shallow comparison. `effect` must not change its own
 * inputs synchronously. Returns the function that stops it.
 */
export function runStoreEffect<Inputs>(
  stores: { subscribe(listener: () => void): Cleanup }[],
  selectInputs: () => Inputs,
  effect: (inputs: Inputs) => Cleanup | void,
): Cleanup {
  let inputs = selectInputs();
  let cleanup = effect(inputs);

  function checkInputs(): void {
    const nextInputs = selectInputs();
    if (shallow(inputs, nextInputs)) return;
    inputs = nextInputs;
    cleanup?.();
    cleanup = effect(inputs);
  }

  const unsubscribeAll = combineCleanups(stores.map((store) => store.subscribe(checkInputs)));
  return () => {
    unsubscribeAll();
    cleanup?.();
  };
}
