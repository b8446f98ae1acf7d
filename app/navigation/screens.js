import Tabs, { TABS } from './Tabs';

// The server answers only /, /sign-in and /app/* with the app; every other path is the API's.
const pathsOf = (screens) => Object.fromEntries(screens.map(({ name, path, screens }) => [name, { path, screens }]));

// A view is required when it is first shown, which keeps its libraries out of the start-up.
const FOR_EVERYONE = [
  { name: 'SignInLink', getComponent: () => require('../views/SignInLinkView').default, path: 'sign-in' },
  { name: 'Privacy', getComponent: () => require('../views/LegalView').PrivacyView, path: 'app/privacy' },
  { name: 'Terms', getComponent: () => require('../views/LegalView').TermsView, path: 'app/terms' },
];

const BY_STAGE = {
  signedOut: [{ name: 'SignIn', getComponent: () => require('../views/SignInView').default, path: '' }],
  onboarding: [{ name: 'Onboarding', getComponent: () => require('../views/OnboardingView').default, path: '' }],
  underAge: [{ name: 'UnderAge', getComponent: () => require('../views/UnderAgeView').default, path: '' }],
  suspended: [{ name: 'Suspended', getComponent: () => require('../views/SuspendedView').default, path: '' }],
  active: [
    { name: 'Tabs', getComponent: () => Tabs, screens: pathsOf(TABS) },
    {
      name: 'Composer',
      getComponent: () => require('../views/ComposerView').default,
      path: 'app/compose',
      options: { animation: 'slide_from_bottom' },
    },
    {
      name: 'Post',
      getComponent: () => require('../views/PostView').default,
      path: 'app/post/:postId',
      getId: ({ params }) => params.postId,
    },
    { name: 'BlockedList', getComponent: () => require('../views/BlockedListView').default, path: 'app/blocked' },
    // The deck's own swipes would fight the gesture that goes back.
    {
      name: 'People',
      getComponent: () => require('../views/PeopleView').default,
      path: 'app/people/:personId?',
      options: { animation: 'slide_from_bottom', gestureEnabled: false },
    },
    { name: 'SendLine', getComponent: () => require('../views/SendLineView').default, path: 'app/write/:personId' },
    { name: 'Line', getComponent: () => require('../views/LineView').default, path: 'app/line/:openerId' },
    { name: 'Chat', getComponent: () => require('../views/ChatView').default, path: 'app/chat/:chatId' },
    { name: 'SuperLikes', getComponent: () => require('../views/SuperLikesView').default, path: 'app/super-likes' },
  ],
};

/** The screens that a session at this stage may see. The first is its home. */
export const screensFor = (stage) => [...BY_STAGE[stage], ...FOR_EVERYONE];

export function linkConfigFor(stage) {
  const screens = screensFor(stage);
  return { initialRouteName: screens[0].name, screens: pathsOf(screens) };
}
