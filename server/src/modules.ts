import { accountModule } from './modules/account/module';
import { alertsModule } from './modules/alerts/module';
import { appLinksModule } from './modules/app-links/module';
import { audiencesModule } from './modules/audiences/module';
import { authModule } from './modules/auth/module';
import { billsModule } from './modules/bills/module';
import { blocksModule } from './modules/blocks/module';
import { chatModule } from './modules/chat/module';
import { companionsModule } from './modules/companions/module';
import { coversModule } from './modules/covers/module';
import { followsModule } from './modules/follows/module';
import { healthModule } from './modules/health/module';
import { homeModule } from './modules/home/module';
import { listingsModule } from './modules/listings/module';
import { magazineModule } from './modules/magazine/module';
import { mapsModule } from './modules/maps/module';
import { mediaModule } from './modules/media/module';
import { meetupsModule } from './modules/meetups/module';
import { membersModule } from './modules/members/module';
import { moderationModule } from './modules/moderation/module';
import { notificationsModule } from './modules/notifications/module';
import { passwordsModule } from './modules/passwords/module';
import { policiesModule } from './modules/policies/module';
import { pollsModule } from './modules/polls/module';
import { postsModule } from './modules/posts/module';
import { profilesModule } from './modules/profiles/module';
import { questionsModule } from './modules/questions/module';
import { regionsModule } from './modules/regions/module';
import { savedModule } from './modules/saved/module';
import { searchModule } from './modules/search/module';
import { socialModule } from './modules/social/module';
import { supportModule } from './modules/support/module';
import { trustModule } from './modules/trust/module';
import type { Module } from './platform/module';

export const MODULES: readonly Module[] = [
  accountModule,
  alertsModule,
  appLinksModule,
  audiencesModule,
  authModule,
  billsModule,
  blocksModule,
  chatModule,
  companionsModule,
  coversModule,
  followsModule,
  healthModule,
  homeModule,
  listingsModule,
  magazineModule,
  mapsModule,
  mediaModule,
  meetupsModule,
  membersModule,
  moderationModule,
  notificationsModule,
  passwordsModule,
  policiesModule,
  pollsModule,
  postsModule,
  profilesModule,
  questionsModule,
  regionsModule,
  savedModule,
  searchModule,
  socialModule,
  supportModule,
  trustModule,
];
