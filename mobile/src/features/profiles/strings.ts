import { defineStrings } from '@/i18n/strings';

export const profileStrings = defineStrings({
  profile: ['프로필', 'Profile'],
  edit: ['프로필 수정', 'Edit profile'],
  reviews: ['받은 후기', 'Reviews'],
  noReviews: ['아직 받은 후기가 없어요', 'No reviews yet'],
  noReviewsHint: [
    '모임을 열면 참가한 사람들이 후기를 남길 수 있어요.',
    'Those who attend a meetup can review its host.',
  ],
  activity: ['지난 활동', 'Past activity'],
  noActivity: ['아직 기록이 없어요', 'Nothing here yet'],
  pastOnly: [
    '끝난 모임만 보여요. 앞으로 갈 모임은 프로필에 나오지 않아요.',
    'Only past meetups are listed, never upcoming ones.',
  ],
  hosted: ['주최한 모임', 'Hosted'],
  joined: ['참가한 모임', 'Joined'],
  posts: ['쓴 글', 'Posts'],
});
