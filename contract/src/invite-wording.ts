import type { MeetupPreview } from './invites';
import { say, type Language, type Localized, type Slots } from './language';
import { dayWithWeekday, localDay } from './time';

// The server writes a shared link's page as HTML, and the app then draws the same page. Both take its wording from here.

export const INVITE_WORDING = {
  invitedBy: { ko: '{name} 님이 초대했어요', en: '{name} invited you' },
  weekly: { ko: '매주 {weekday} {time}', en: 'Every {weekday} at {time}' },
  next: { ko: '다음 모임은 {day}이에요', en: 'The next session is on {day}' },
  localTime: { ko: '{city} 시간', en: '{city} time' },
  placeLater: { ko: '정확한 장소는 참가가 확정되면 보여요', en: 'You see the exact place once you are in' },
  recurring: { ko: '회원 {count}명', en: 'Members: {count}' },
  oneOff: { ko: '{count}명 참가', en: '{count} going' },
  spotsLeft: { ko: '{count}자리 남음', en: 'Spots left: {count}' },
  full: { ko: '정원이 찼어요. 대기 신청을 할 수 있어요', en: 'It is full. You can join the waitlist' },
  signUp: { ko: '가입하고 참가하기', en: 'Sign up and join' },
  signIn: { ko: '이미 회원이면 로그인', en: 'Already a member? Sign in' },
  opening: { ko: '앱을 여는 중이에요…', en: 'Opening the app…' },
  adultsOnly: { ko: '만 18세 이상', en: 'Ages 18 and up' },
  unavailable: { ko: '지금은 볼 수 없는 모임이에요', en: 'This meetup is unavailable' },
  womenOnly: { ko: '로그인해야 볼 수 있는 모임이에요', en: 'Sign in to see this meetup' },
  browse: { ko: '가입하고 둘러보기', en: 'Sign up and look around' },
} satisfies Record<string, Localized>;

interface Fact {
  topic: 'time' | 'city' | 'seats';
  title: string;
  detail: string;
}

export function previewFacts(meetup: NonNullable<MeetupPreview['meetup']>, language: Language): Fact[] {
  const { startAt, timeZone, weekday, spotsLeft } = meetup;
  const t = (key: keyof typeof INVITE_WORDING, slots?: Slots): string => say(INVITE_WORDING[key], language, slots);
  const format = (day: string, options: Intl.DateTimeFormatOptions): string =>
    new Date(`${day}T${meetup.localTime}Z`).toLocaleString(language, { ...options, timeZone: 'UTC' });
  const city = meetup.city[language];
  const day = localDay(startAt, timeZone);
  const time = format(day, { hour: 'numeric', minute: '2-digit' });
  const date = { month: 'long', day: 'numeric' } as const;
  const when =
    weekday === null
      ? { title: `${format(day, { ...date, weekday: 'long' })} ${time}`, detail: t('localTime', { city }) }
      : {
          title: t('weekly', { weekday: format(dayWithWeekday(weekday), { weekday: 'long' }), time }),
          detail: t('next', { day: format(day, date) }),
        };
  return [
    { topic: 'time', ...when },
    { topic: 'city', title: city, detail: t('placeLater') },
    {
      topic: 'seats',
      title: t(meetup.type, { count: meetup.capacity - spotsLeft }),
      detail: [t(spotsLeft > 0 ? 'spotsLeft' : 'full', { count: spotsLeft }), meetup.feeText]
        .filter(Boolean)
        .join(' · '),
    },
  ];
}
