// From one lift of the finger to the next: a pause of 450 ms, and the tap itself.
export const DOUBLE_TAP_MS = 600;
// A thumb wanders, but less than from one 44-point control to its neighbour.
export const DOUBLE_TAP_POINTS = 32;

/**
 * Whether `tap` is the second half of a double tap, and has met another control
 * than the first half did. Each is `{control, x, y, time}`.
 */
export const isStrayTap = (last, tap) =>
  tap.control !== last.control &&
  Math.abs(tap.time - last.time) < DOUBLE_TAP_MS &&
  Math.hypot(tap.x - last.x, tap.y - last.y) < DOUBLE_TAP_POINTS;
