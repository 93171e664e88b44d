import { expect, test } from '@jest/globals';
import { addressOf, stackFor, targetOf } from './addresses';

/** These are in members' bookmarks and in stored notifications, so each must keep opening its screen. */
const RELEASED_ADDRESSES = {
  '/': 'Home',
  '/articles': 'MagazineEditor',
  '/articles/:id': 'ArticlePage',
  '/articles/:id/edit': 'EditArticle',
  '/articles/new': 'WriteArticle',
  '/chats': 'Chats',
  '/community': 'Community',
  '/forgot-password': 'ForgotPassword',
  '/guides': 'Guides',
  '/listings/:id': 'ListingPage',
  '/listings/:id/edit': 'EditListing',
  '/listings/new': 'WriteListing',
  '/meetups': 'Meetups',
  '/meetups/:id': 'MeetupPage',
  '/meetups/:id/attendees': 'AttendeeManager',
  '/meetups/:id/edit': 'EditMeetup',
  '/meetups/mine': 'MyMeetups',
  '/meetups/new': 'CreateMeetup',
  '/moderation': 'ModerationQueue',
  '/moderation/:id': 'CasePage',
  '/moderation/words': 'WordFilter',
  '/notifications': 'Inbox',
  '/profile': 'OwnProfile',
  '/profile/edit': 'EditProfile',
  '/questions': 'QuestionList',
  '/questions/:id': 'QuestionPage',
  '/questions/:id/edit': 'EditQuestion',
  '/questions/new': 'AskQuestion',
  '/quick-posts/:id': 'QuickPostPage',
  '/quick-posts/new': 'WriteQuickPost',
  '/report': 'ReportForm',
  '/reset-password': 'ResetPassword',
  '/rooms/:id': 'ChatRoom',
  '/rooms/:id/members': 'RoomMembers',
  '/rooms/with/:userId': 'DirectRoom',
  '/sessions/:id/no-shows': 'NoShows',
  '/sessions/:id/rate': 'RateHost',
  '/settings': 'Settings',
  '/settings/blocked': 'BlockedMembers',
  '/settings/decisions': 'Decisions',
  '/settings/delete-account': 'DeleteAccount',
  '/settings/guide': 'GuideSettings',
  '/settings/language': 'LanguageSettings',
  '/settings/messages': 'MessageSettings',
  '/settings/notifications': 'NotificationSettings',
  '/settings/password/edit': 'ChangePassword',
  '/settings/reports': 'MyReports',
  '/sign-in': 'SignIn',
  '/sign-up': 'SignUp',
  '/social': 'SocialReturn',
  '/users/:id': 'MemberProfile',
  '/users/:id/activity': 'ActivityHistory',
  '/users/:id/reviews': 'Reviews',
  '/welcome': 'Welcome',
  '/whereabouts/edit': 'ChangeHome',
};

test.each(Object.entries(RELEASED_ADDRESSES))('%s opens %s', (pattern, screen) => {
  const param = /:(\w+)/.exec(pattern)?.[1];
  const address = pattern.replace(/:\w+/, '42');
  expect(targetOf(address)).toEqual([screen, param ? { [param]: '42' } : {}]);
  expect(addressOf(targetOf(address))).toBe(address);
});

test.each([
  '/meetups/42/',
  '/meetups/42#top',
  'https://hanin.example:8443/meetups/42',
  'hanin://meetups/42',
  'hanin:///meetups/42',
  'exp://127.0.0.1:8081/--/meetups/42',
])('%s is a link to a meetup', (link) => {
  expect(targetOf(link)).toEqual(['MeetupPage', { id: '42' }]);
});

test.each(['/nowhere', '/meetups/42/nowhere', '/meetups/%E0%A4%A'])('%s is not found', (link) => {
  expect(targetOf(link)).toEqual(['NotFound']);
});

test('parameters come back from an address as they went in, and unset ones are left out', () => {
  const address = addressOf(['DirectRoom', { userId: 'a/b?c', type: '중고 & #1 100%', id: undefined }]);
  expect(targetOf(address)).toStrictEqual(['DirectRoom', { userId: 'a/b?c', type: '중고 & #1 100%' }]);
});

test.each([
  ['visitor', '/questions/42', ['Welcome']],
  ['visitor', '/meetups/42', ['Welcome', 'Invitation']],
  ['visitor', '/reset-password', ['Welcome', 'ResetPassword']],
  ['member', '/sign-in', ['Tabs']],
  ['member', '/meetups/42', ['Tabs', 'MeetupPage']],
  ['banned', '/chats', ['Decisions']],
  ['banned', '/settings/delete-account', ['Decisions', 'DeleteAccount']],
])('a %s who opens %s gets %j', (viewer, link, names) => {
  expect(stackFor(viewer, targetOf(link)).routes.map(({ name }) => name)).toEqual(names);
});
