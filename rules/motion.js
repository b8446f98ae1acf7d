/*
 * A Bayesian change-point filter that tells a phone at rest from a walking one. It keeps a few rival stories, such as
 * "still at the table" and "got up 30 s ago and is heading north". Each is a Kalman filter with a probability, and
 * each fix favours the stories that foresaw it. Units are metres and seconds, and variances are per axis.
 */
import { offsetBy, offsetFrom } from './geo.js';
import { SECOND } from './limits.js';

// How people behave: mean seconds until each change.
const SITS_FOR = 3600;
const WALKS_FOR = 120;
const TURNS_UP_ELSEWHERE_AFTER = 4 * 3600;
const ELSEWHERE_VARIANCE = 100 ** 2;
const SETTING_OFF_VARIANCE = 1;
// The variance that each second adds: to a walker's velocity, and to anyone's position, which lets old fixes go.
const TURNING = 0.01;
const SHIFTING = 0.2;

// How fixes err. Phones overstate their best fixes, and browsers may claim an accuracy of 0.
const ACCURACY_PER_SCALE = 4;
const BEST_SCALE = 3;
// Errors follow a Student's t with this many degrees of freedom, and seldom pass this many times their scale.
const TAIL = 1.5;
const FURTHEST_ERROR = 20;
// Yet a few fixes land anywhere, so one alone never proves that the phone is far away.
const WILD_SHARE = 0.0003;
// An indoor error lasts minutes, wobbling by half its scale, unless the accuracy shows that its source has changed.
const ERROR_LASTS = 180;
const WOBBLE = 0.5;
const NEW_SOURCE = { accuracyRatio: 2.5, keepsError: 0.05 };

// Losing a wall by mistake is worse than opening one late, so a place that is held takes odds of 19 to 1 to give up.
const GIVEN_UP_BELOW = { held: 0.05, otherwise: 0.5 };

const STORIES_OF_A_KIND = 3;
const SAME_SEAT_M = 10;
const SAME_PLACE_M = 20;

const AT_REST = { walking: false, eastward: 0, northward: 0, covariance: 0, velocityVariance: 0 };

const squaredGap = (a, b) => (a.east - b.east) ** 2 + (a.north - b.north) ** 2;
const total = (stories) => stories.reduce((sum, story) => sum + story.chance, 0);
const likeliestFirst = (a, b) => b.chance - a.chance;
const density = (squared, variance) => (1 + squared / (TAIL * variance)) ** (-TAIL / 2 - 1) / variance;
const within = (seconds, mean) => 1 - Math.exp(-seconds / mean);
const restingAt = ({ east, north }, variance, chance) => ({ ...AT_REST, east, north, variance, chance });

const carried = (point, { eastward, northward }, seconds) => ({
  east: point.east + eastward * seconds,
  north: point.north + northward * seconds,
});

function toReading(origin, fix) {
  const scale = Math.max(fix.accuracy / ACCURACY_PER_SCALE, BEST_SCALE);
  return { ...offsetFrom(origin, fix), variance: scale ** 2, at: fix.at };
}

/** Adds what may have happened since the last fix: the likeliest sitter got up, or the likeliest walker stopped. */
function branch(stories, seconds) {
  const walkers = stories.filter((story) => story.walking);
  const sitters = stories.filter((story) => !story.walking);
  const [getsUp, stops] = [within(seconds, SITS_FOR), Math.min(0.5, within(seconds, WALKS_FOR))];
  const gotUp = sitters.slice(0, 1).map((sitter) => ({
    ...sitter,
    walking: true,
    velocityVariance: SETTING_OFF_VARIANCE,
    chance: sitter.chance * getsUp,
  }));
  const stopped = walkers
    .slice(0, 1)
    .map((walker) =>
      restingAt(walker, walker.variance + (walker.velocityVariance * seconds ** 2) / 3, total(walkers) * stops),
    );
  return [
    ...sitters,
    ...walkers.map((walker) => ({ ...walker, chance: walker.chance * (1 - stops) })),
    ...gotUp,
    ...stopped,
  ];
}

function predict(story, seconds) {
  const { variance, covariance, velocityVariance } = story;
  const turned = story.walking ? TURNING * seconds : 0;
  return {
    ...story,
    ...carried(story, story, seconds),
    variance: variance + seconds * (SHIFTING + 2 * covariance + seconds * (velocityVariance + turned / 3)),
    covariance: covariance + seconds * (velocityVariance + turned / 2),
    velocityVariance: velocityVariance + turned,
  };
}

function chanceOfSameError(reading, last, seconds) {
  const sameSource = Math.abs(Math.log(reading.variance / last.variance)) < 2 * Math.log(NEW_SOURCE.accuracyRatio);
  return sameSource ? 1 - within(seconds, ERROR_LASTS) : NEW_SOURCE.keepsError;
}

/**
 * A fix repeats the last one's error with the chance `kept`, and otherwise has a fresh one. So a wrong fix that sticks
 * counts against a story about once, while fixes that keep stepping one way count every time.
 */
function likelihood(story, reading, { last, seconds, kept }) {
  const error = squaredGap(reading, story);
  const spread = reading.variance + story.variance / 2;
  const wobble = WOBBLE ** 2 * reading.variance + (story.velocityVariance * seconds ** 2) / 2;
  const repeated = density(squaredGap(reading, carried(last, story, seconds)), wobble);
  const plausible = 1 / (1 + (error / (FURTHEST_ERROR ** 2 * spread)) ** 2);
  const tame = plausible * ((1 - kept) * density(error, spread) + kept * repeated);
  return tame + WILD_SHARE * density(error, ELSEWHERE_VARIANCE);
}

/** The Kalman update, which believes a fix the less the further off it is. */
function correct(story, reading, chance) {
  const { variance, covariance } = story;
  const noise = reading.variance * (1 + squaredGap(reading, story) / (2 * (reading.variance + variance)));
  const [gain, velocityGain] = [variance / (variance + noise), covariance / (variance + noise)];
  const [east, north] = [reading.east - story.east, reading.north - story.north];
  return {
    walking: story.walking,
    chance,
    east: story.east + gain * east,
    north: story.north + gain * north,
    eastward: story.eastward + velocityGain * east,
    northward: story.northward + velocityGain * north,
    variance: variance * (1 - gain),
    covariance: covariance * (1 - gain),
    velocityVariance: story.velocityVariance - velocityGain * covariance,
  };
}

function keepLikeliest(stories) {
  const kept = [];
  for (const story of stories.sort(likeliestFirst)) {
    const kind = kept.filter(({ walking }) => walking === story.walking);
    const twin = !story.walking && kind.find((other) => squaredGap(story, other) < SAME_SEAT_M ** 2);
    if (twin) twin.chance += story.chance;
    else if (kind.length < STORIES_OF_A_KIND) kept.push(story);
  }
  const sum = total(kept);
  for (const story of kept) story.chance /= sum;
  return kept.sort(likeliestFirst);
}

/** What is known after one fix, `{ lat, lng, accuracy, at }`. */
export function firstBelief(fix) {
  const last = toReading(fix, fix);
  const story = restingAt(last, last.variance, 1);
  return { origin: fix, last, stories: [story], followed: story };
}

/** Takes in the next fix. Unless the place is `held`, fixes that stay elsewhere are believed and not put down to error. */
export function nextBelief({ origin, last, stories: before, followed }, fix, { held }) {
  const reading = toReading(origin, fix);
  const seconds = (reading.at - last.at) / SECOND;
  const kept = held ? chanceOfSameError(reading, last, seconds) : 0;
  const continued = branch(before, seconds)
    .map((story) => predict(story, seconds))
    .map((story) => correct(story, reading, story.chance * likelihood(story, reading, { last, seconds, kept })));
  const elsewhere =
    within(seconds, TURNS_UP_ELSEWHERE_AFTER) * density(squaredGap(reading, before[0]), ELSEWHERE_VARIANCE);
  const stories = keepLikeliest([...continued, restingAt(reading, reading.variance, elsewhere)]);

  const stayed = stories.filter((story) => squaredGap(story, followed) < SAME_PLACE_M ** 2);
  const givenUp = total(stayed) < (held ? GIVEN_UP_BELOW.held : GIVEN_UP_BELOW.otherwise);
  const next = givenUp ? stories[0] : (stayed.find((story) => !story.walking) ?? stayed[0]);
  return { origin, last: reading, stories, followed: next };
}

export const believedPlace = ({ origin, followed }) => offsetBy(origin, followed.east, followed.north);
