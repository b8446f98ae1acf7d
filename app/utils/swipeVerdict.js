export const SWIPE_DISTANCE = 96;
const SHORTEST_FLICK = 24;
const MOMENTUM_SECONDS = 0.12;
// There is one super like a week, so a drag must be clearly upward to spend it.
const UPWARD_BIAS = 1.5;

/** What a released drag means: 'like', 'pass', 'super' or null. Directions are physical, so Arabic does not mirror them. */
export function swipeVerdict({ translationX, translationY, velocityX, velocityY }) {
  'worklet';
  const right = translationX + velocityX * MOMENTUM_SECONDS;
  const up = -(translationY + velocityY * MOMENTUM_SECONDS);
  if (-translationY > SHORTEST_FLICK && up > SWIPE_DISTANCE && up > Math.abs(right) * UPWARD_BIAS) return 'super';
  if (translationX > SHORTEST_FLICK && right > SWIPE_DISTANCE) return 'like';
  if (translationX < -SHORTEST_FLICK && right < -SWIPE_DISTANCE) return 'pass';
  return null;
}
