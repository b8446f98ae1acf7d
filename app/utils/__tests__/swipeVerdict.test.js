import { swipeVerdict } from '../swipeVerdict';

test.each([
  ['a slow drag right', [140, 10, 0, 0], 'like'],
  ['a slow drag left', [-140, 10, 0, 0], 'pass'],
  ['a drag up', [20, -160, 0, 0], 'super'],
  ['a short flick', [40, 0, 900, 0], 'like'],
  ['a twitch', [8, -8, 2000, -4000], null],
  ['a short slow drag', [60, 0, 0, 0], null],
  ['a drag down', [0, 300, 0, 500], null],
  ['a drag that is thrown back', [130, 0, -2500, 0], null],
  ['a diagonal, which must not spend the super like', [150, -170, 0, 0], 'like'],
])('%s', (name, [translationX, translationY, velocityX, velocityY], verdict) => {
  expect(swipeVerdict({ translationX, translationY, velocityX, velocityY })).toBe(verdict);
});
