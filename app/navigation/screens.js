import BlockedListView from '../views/BlockedListView';
import ComposerView from '../views/ComposerView';
import { PrivacyView, TermsView } from '../views/LegalView';
import OnboardingView from '../views/OnboardingView';
import PostView from '../views/PostView';
import SignInLinkView from '../views/SignInLinkView';
import SignInView from '../views/SignInView';
import SuspendedView from '../views/SuspendedView';
import UnderAgeView from '../views/UnderAgeView';
import { conversationScreens } from './conversationScreens';
import Tabs, { TABS } from './Tabs';

// The server answers only /, /sign-in and /app/* with the app; every other path is the API's.
const pathsOf = (screens) => Object.fromEntries(screens.map(({ name, path, screens }) => [name, { path, screens }]));

const FOR_EVERYONE = [
  { name: 'SignInLink', component: SignInLinkView, path: 'sign-in' },
  { name: 'Privacy', component: PrivacyView, path: 'app/privacy' },
  { name: 'Terms', component: TermsView, path: 'app/terms' },
];

const BY_STAGE = {
  signedOut: [{ name: 'SignIn', component: SignInView, path: '' }],
  onboarding: [{ name: 'Onboarding', component: OnboardingView, path: '' }],
  underAge: [{ name: 'UnderAge', component: UnderAgeView, path: '' }],
  suspended: [{ name: 'Suspended', component: SuspendedView, path: '' }],
  active: [
    { name: 'Tabs', component: Tabs, screens: pathsOf(TABS) },
    { name: 'Composer', component: ComposerView, path: 'app/compose', options: { animation: 'slide_from_bottom' } },
    { name: 'Post', component: PostView, path: 'app/post/:postId', getId: ({ params }) => params.postId },
    { name: 'BlockedList', component: BlockedListView, path: 'app/blocked' },
    ...conversationScreens,
  ],
};

/** The screens that a session at this stage may see. The first is its home. */
export const screensFor = (stage) => [...BY_STAGE[stage], ...FOR_EVERYONE];

export function linkConfigFor(stage) {
  const screens = screensFor(stage);
  return { initialRouteName: screens[0].name, screens: pathsOf(screens) };
}
