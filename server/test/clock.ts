/** Stands still at the time it is set to. With none, it follows the real clock, plus whatever it is advanced by. */
export function testClock(start) {
  let fixedMs = start ? Date.parse(start) : undefined;
  let aheadMs = 0;
  return {
    now: () => new Date((fixedMs ?? Date.now()) + aheadMs).toISOString(),
    set(at) {
      fixedMs = Date.parse(at);
      aheadMs = 0;
    },
    advance({ days = 0, hours = 0, minutes = 0, seconds = 0 }) {
      aheadMs += (((days * 24 + hours) * 60 + minutes) * 60 + seconds) * 1000;
    },
  };
}
