export { ModerationQueue as default } from '@/screens/moderation/ModerationQueue';
