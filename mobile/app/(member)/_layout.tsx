export { MemberLayout as default } from '@/navigation/MemberLayout';

export const unstable_settings = { anchor: '(tabs)' };
