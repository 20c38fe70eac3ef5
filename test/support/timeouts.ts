/** Returns a function that fires the latest timer of `delayMs` at once. Other timers, which the emulators' clients need, stay real. */
export function setUpTimeoutControl() {
  let setTimeoutSpy;
  beforeEach(() => {
    setTimeoutSpy = jest.spyOn(globalThis, 'setTimeout');
  });
  afterEach(() => setTimeoutSpy.mockRestore());

  return function expireTimeout(delayMs) {
    const [onTimeout] = setTimeoutSpy.mock.calls.findLast(
      call => call[1] === delayMs,
    );
    onTimeout();
  };
}
