import { defineStrings } from '@/i18n/strings';

export const planStrings = defineStrings({
  plans: ['내 계획', 'My plans'],
  plansHint: ['사는 도시, 여행, 이주할 도시', 'Your home, trips and destinations'],
  home: ['사는 도시', 'Home city'],
  homeLocked: ['{time}부터 다시 바꿀 수 있어요.', 'You can change it again from {time}.'],
  isHome: ['지금 사는 도시예요.', 'You live here.'],
  addTrip: ['여행 추가', 'Add a trip'],
  addDestination: ['이주할 도시 추가', 'Add a destination'],
  destinations: ['이주할 도시', 'Destinations'],
  compare: ['도시 비교', 'Compare cities'],
  moving: ['{month} 이주 예정', 'Moving in {month}'],
  undecided: ['시기는 아직 몰라요', 'No date yet'],
  arrived: ['도착했어요', "I've arrived"],
  look: ['{city} 보기', 'See {city}'],
  destinationHint: [
    '첫 번째 도시는 프로필에 보여요. 고른 도시의 글과 모임에서는 이주 준비로 표시돼요.',
    "The first one shows on your profile. In each one's posts and meetups, you show as planning a move.",
  ],
});
