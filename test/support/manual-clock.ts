/** A clock that moves only when a test moves it. */
export function createManualClock(startTime = '2027-03-10T10:00:00+05:30') {
  let now = Date.parse(startTime);
  return {
    now: () => now,
    advance: durationMs => (now += durationMs),
    set: time => (now = Date.parse(time)),
  };
}
