Object.assign(globalThis, globalThis.realNetwork);

// A real response updates the app at a time that no act() call covers.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
