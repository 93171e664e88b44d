import type { TargetType } from '@hanin/contract/content';

export interface ScreenEntry {
  /** The screen's address. Each `:name` in it is a required parameter. */
  path: string;
  /** A page slides in from the side. A form slides up from the bottom and cannot be swiped away. */
  kind: 'tab' | 'page' | 'form';
  /** Who may open it. The default is members who are not banned. Visitors are those who are signed out. */
  openTo?: 'visitors' | 'membersAndBanned' | 'anyone';
  query?: object;
}

/** Declares the type of the parameters after the `?`. Anyone can write an address, so a screen checks their values. */
const query = <Params extends Record<string, string | undefined>>(): Params => ({}) as Params;

/**
 * Every screen of the app. The navigators, the typed parameters and the handling of links follow from this table.
 * A screen's name is also that of its component, and of its file anywhere under `screens/`.
 */
export const SCREENS = {
  // The tabs, in the order of the tab bar
  Home: { path: '/', kind: 'tab' },
  Meetups: {
    path: '/meetups',
    kind: 'tab',
    query: query<{ from?: string; to?: string; regionId?: string; type?: string }>(),
  },
  Community: { path: '/community', kind: 'tab', query: query<{ pane?: string; board?: string }>() },
  Chats: { path: '/chats', kind: 'tab' },
  OwnProfile: { path: '/profile', kind: 'tab' },

  // Signing in
  ForgotPassword: { path: '/forgot-password', kind: 'page', openTo: 'anyone' },
  ResetPassword: { path: '/reset-password', kind: 'page', openTo: 'anyone' },
  SignIn: { path: '/sign-in', kind: 'page', openTo: 'visitors' },
  SignUp: { path: '/sign-up', kind: 'page', openTo: 'visitors' },
  SocialReturn: {
    path: '/social',
    kind: 'page',
    openTo: 'visitors',
    query: query<{ code?: string; error?: string }>(),
  },
  Welcome: { path: '/welcome', kind: 'page', openTo: 'visitors' },
  ContactStaff: { path: '/contact', kind: 'form', openTo: 'anyone' },
  NotFound: { path: '/not-found', kind: 'page', openTo: 'anyone' },

  // Meetups
  MeetupPage: {
    path: '/meetups/:id',
    kind: 'page',
    query: query<{ session?: string; invite?: string; opens?: string }>(),
  },
  Invitation: {
    path: '/meetups/:id/preview',
    kind: 'page',
    openTo: 'anyone',
    query: query<{ invite?: string; next?: string }>(),
  },
  MeetupSessions: { path: '/meetups/:id/sessions', kind: 'page', query: query<{ invite?: string }>() },
  MeetupInvites: { path: '/meetups/:id/invites', kind: 'page' },
  AttendeeManager: { path: '/meetups/:id/attendees', kind: 'page' },
  EditMeetup: { path: '/meetups/:id/edit', kind: 'form' },
  MyMeetups: { path: '/meetups/mine', kind: 'page' },
  CreateMeetup: {
    path: '/meetups/new',
    kind: 'form',
    query: query<{
      title?: string;
      category?: string;
      regionId?: string;
      day?: string;
      time?: string;
      companionId?: string;
      womenOnly?: string;
      again?: string;
    }>(),
  },
  SessionPage: { path: '/sessions/:id', kind: 'page' },
  EditSession: { path: '/sessions/:id/edit', kind: 'form' },
  NoShows: { path: '/sessions/:id/no-shows', kind: 'page' },
  RateHost: { path: '/sessions/:id/rate', kind: 'form' },

  // Chat and the inbox
  Inbox: { path: '/notifications', kind: 'page' },
  ChatRoom: { path: '/rooms/:id', kind: 'page', query: query<{ at?: string; notice?: string }>() },
  CreatePoll: { path: '/rooms/:id/polls/new', kind: 'form' },
  RoomSearch: { path: '/rooms/:id/search', kind: 'page' },
  RoomShared: { path: '/rooms/:id/shared', kind: 'page', query: query<{ kind?: string }>() },
  SplitBill: { path: '/rooms/:id/split', kind: 'form' },
  RoomMembers: { path: '/rooms/:id/members', kind: 'page' },
  DirectRoom: { path: '/rooms/with/:userId', kind: 'page', query: query<{ type?: string; id?: string }>() },

  // Questions
  Guides: { path: '/guides', kind: 'page', query: query<{ topic?: string }>() },
  QuestionList: {
    path: '/questions',
    kind: 'page',
    query: query<{
      audience?: string;
      topic?: string;
      askedAs?: string;
      unanswered?: string;
      helpful?: string;
      countryWide?: string;
    }>(),
  },
  QuestionPage: { path: '/questions/:id', kind: 'page' },
  EditQuestion: { path: '/questions/:id/edit', kind: 'form' },
  AskQuestion: { path: '/questions/new', kind: 'form', query: query<{ audience?: string; topic?: string }>() },

  // Quick posts, boards and the magazine
  MagazineEditor: { path: '/articles', kind: 'page' },
  ArticlePage: { path: '/articles/:id', kind: 'page' },
  EditArticle: { path: '/articles/:id/edit', kind: 'form' },
  WriteArticle: { path: '/articles/new', kind: 'form' },
  ListingPage: { path: '/listings/:id', kind: 'page' },
  EditListing: { path: '/listings/:id/edit', kind: 'form' },
  WriteListing: { path: '/listings/new', kind: 'form', query: query<{ board?: string }>() },
  QuickPostPage: { path: '/quick-posts/:id', kind: 'page' },
  WriteQuickPost: { path: '/quick-posts/new', kind: 'form' },

  // Profiles
  EditProfile: { path: '/profile/edit', kind: 'form' },
  MemberProfile: { path: '/users/:id', kind: 'page' },
  ActivityHistory: { path: '/users/:id/activity', kind: 'page', query: query<{ kind?: string }>() },
  Reviews: { path: '/users/:id/reviews', kind: 'page' },

  // Plans
  MyPlans: { path: '/plans', kind: 'page' },
  ChangeHome: { path: '/whereabouts/edit', kind: 'form' },
  ChecklistItem: { path: '/plans/checklist', kind: 'page', query: query<{ topic?: string }>() },
  CompareCities: { path: '/plans/compare', kind: 'page' },
  DestinationForm: { path: '/plans/destination', kind: 'form', query: query<{ regionId?: string }>() },
  TripForm: { path: '/plans/trip', kind: 'form', query: query<{ id?: string; regionId?: string }>() },

  // Companions
  Companions: { path: '/companions', kind: 'page', query: query<{ to?: string }>() },
  CompanionPage: { path: '/companions/:id', kind: 'page' },
  EditCompanion: { path: '/companions/:id/edit', kind: 'form' },
  WriteCompanion: { path: '/companions/new', kind: 'form' },

  // Finding and keeping
  Saved: { path: '/saved', kind: 'page' },
  Search: { path: '/search', kind: 'page' },

  // Reports and moderation
  ModerationQueue: { path: '/moderation', kind: 'page' },
  CasePage: { path: '/moderation/:id', kind: 'page' },
  SupportRequests: { path: '/support-requests', kind: 'page' },
  FindMember: { path: '/moderation/members', kind: 'page' },
  MemberFile: { path: '/moderation/members/:userId', kind: 'page' },
  SafetyAdvice: { path: '/safety', kind: 'page', query: query<{ about?: string }>() },
  SavedConversation: { path: '/rooms/:id/saved', kind: 'page' },
  WordFilter: { path: '/moderation/words', kind: 'page' },
  ReportForm: {
    path: '/report',
    kind: 'form',
    query: query<{ targetType: TargetType; targetId: string; roomId?: string }>(),
  },

  // Settings
  Settings: { path: '/settings', kind: 'page' },
  BlockedMembers: { path: '/settings/blocked', kind: 'page' },
  Decisions: { path: '/settings/decisions', kind: 'page', openTo: 'membersAndBanned' },
  DeleteAccount: { path: '/settings/delete-account', kind: 'page', openTo: 'membersAndBanned' },
  EmailSettings: { path: '/settings/email', kind: 'page' },
  ChangeEmail: { path: '/settings/email/edit', kind: 'form' },
  GenderSettings: { path: '/settings/gender', kind: 'page' },
  GuideSettings: { path: '/settings/guide', kind: 'page' },
  LanguageSettings: { path: '/settings/language', kind: 'page' },
  MessageSettings: { path: '/settings/messages', kind: 'page' },
  NotificationSettings: { path: '/settings/notifications', kind: 'page' },
  ChangePassword: { path: '/settings/password/edit', kind: 'form' },
  MyReports: { path: '/settings/reports', kind: 'page' },
} as const satisfies Record<string, ScreenEntry>;
