import type { Localized } from '@hanin/contract/language';

type Pair = readonly [ko: string, en: string];

export interface Policy {
  title: Localized;
  sections: { heading: Localized; body: Localized }[];
}

const both = ([ko, en]: Pair): Localized => ({ ko, en });
const policy = (title: Pair, ...sections: [heading: Pair, body: Pair][]): Policy => ({
  title: both(title),
  sections: sections.map(([heading, body]) => ({ heading: both(heading), body: both(body) })),
});

/** Starting texts. An operator must review them for their own law and practice. */
export const POLICIES = new Map<string, Policy>(
  Object.entries({
    guidelines: policy(
      ['커뮤니티 가이드라인', 'Community guidelines'],
      [
        ['괴롭힘', 'Harassment'],
        [
          '위협, 모욕, 혐오 표현, 원치 않는 성적 접근, 남의 주소나 신상 공개는 안 돼요.',
          "No threats, insults, hate speech, unwanted sexual advances, or sharing of another person's address or identity.",
        ],
      ],
      [
        ['사기와 스팸', 'Scams and spam'],
        [
          '선입금 유도, 개인 환전 권유, 대리 운반, 공공기관 사칭, 반복 광고는 안 돼요.',
          'No requests for advance payment, private currency exchange, parcel carrying, posing as officials or repeated advertising.',
        ],
      ],
      [
        ['부적절한 내용', 'Inappropriate content'],
        [
          '성적인 내용, 폭력적인 내용, 현지 법이 금지하는 거래는 올릴 수 없어요.',
          'No sexual or violent content, and no trade that local law forbids.',
        ],
      ],
      [
        ['성인 전용', 'Adults only'],
        ['만 18세 이상만 이용할 수 있어요.', 'Members must be 18 or older.'],
      ],
      [
        ['안전하게 만나기', 'Meeting safely'],
        [
          '처음에는 공공장소에서 만나고, 가까운 사람에게 일정을 알려 두세요. 거주민 표시는 본인이 밝힌 정보예요.',
          'Meet in public at first, and tell someone close where you are going. The resident tag is self-declared.',
        ],
      ],
      [
        ['조치와 이의 신청', 'Decisions and appeals'],
        [
          '운영팀은 내용을 숨기거나, 7일 정지하거나, 영구 정지할 수 있어요. 조치마다 한 번 이의를 신청할 수 있어요.',
          'Moderators can hide content, suspend for 7 days or ban. You can appeal each decision once.',
        ],
      ],
    ),
    terms: policy(
      ['이용약관', 'Terms of service'],
      [
        ['이용 자격', 'Who may join'],
        [
          '만 18세 이상이어야 하고, 정확한 정보로 가입해야 해요. 계정은 본인만 쓸 수 있어요.',
          'You must be 18 or older and sign up with true details. Your account is for you alone.',
        ],
      ],
      [
        ['내가 올린 내용', 'Your content'],
        [
          '권리와 책임은 올린 사람에게 있어요. 운영자는 서비스를 제공하는 데 필요한 만큼만 저장하고 보여 줘요.',
          'It stays yours, and you answer for it. The operator stores and shows it only as the service requires.',
        ],
      ],
      [
        ['만남과 거래', 'Meetups and trades'],
        [
          '모임과 거래는 회원 사이의 일이에요. 운영자는 회원의 신원을 확인하지 않고, 거래의 당사자가 아니에요.',
          'These are between members. The operator does not verify identities and is not a party to any trade.',
        ],
      ],
      [
        ['이용 제한과 탈퇴', 'Limits and leaving'],
        [
          '가이드라인을 어기는 내용과 행동은 용납하지 않으며 이용이 제한될 수 있어요. 언제든 설정에서 탈퇴할 수 있어요.',
          'Content or conduct against the guidelines is not tolerated and can end your access. You can delete your account in Settings at any time.',
        ],
      ],
    ),
    privacy: policy(
      ['개인정보 처리방침', 'Privacy policy'],
      [
        ['수집하는 정보', 'What we hold'],
        [
          '이메일 또는 소셜 로그인 식별자, 비밀번호의 해시, 생년월일, 프로필, 지역과 여행·이주 계획, 직접 밝힌 성별, 저장하거나 알림을 신청한 글과 분야, 여행자 라운지에 마지막으로 들른 때, 올린 글과 사진, 메시지, 모임 기록, 정기 모임을 운영한다면 마지막으로 앱을 연 날이에요. 기기의 위치는 서버로 보내지 않고, 사진의 위치 정보는 지워요.',
          "Your email or social sign-in id, a hash of your password, birth date, profile, regions, trips and planned moves, gender if you give it, what you save or follow, your last visit to a travellers' lounge, posts, photos, messages, meetup history and, if you run a weekly group, the day you last opened the app. Your device's location never reaches us, and photos are stripped of theirs.",
        ],
      ],
      [
        ['누가 볼 수 있나요', 'Who sees it'],
        [
          '이메일, 생년월일, 여행 일정, 성별, 저장한 글, 둘러보는 도시는 본인만 봐요. 동행 글에 적은 도시와 날짜는 공개되고, 성별과 나이대는 그 글에서 직접 고를 때만 보여요. 여성 전용 모임이나 동행에 참여하면 함께하는 회원은 성별을 알게 돼요. 모임의 정확한 장소는 호스트와 확정된 참가자만 봐요. 모임 링크가 있으면 가입하지 않아도 제목, 소개, 사진, 시간, 도시, 남은 자리와 초대한 사람의 닉네임을 볼 수 있어요. 운영팀은 신고에 첨부된 부분 외의 채팅을 앱에서 볼 수 없어요.',
          "Email, birth date, trip dates, gender, saved items and the city that you look at are shown only to you. A companion post publishes its city and days, and your gender or age band if you choose. Taking part in anything women-only reveals your gender to the others in it. A meetup's exact place goes only to its host and approved attendees. Anyone who has its link sees its title, description, photo, time, city, seats and the nickname of whoever invited them, without signing up. Moderators see no chat beyond what a report attaches.",
        ],
      ],
      [
        ['신고와 사기 경고', 'Reports and scam warnings'],
        [
          '신고에 첨부된 내용과 스크린샷은 운영팀과 서버 관리자만 보고, 처리가 끝나고 90일 뒤에 지워요. 누군가 신고 화면을 열면 그 내용의 사본을 1시간 동안 보관해요. 바꾸기 전의 닉네임은 30일 동안 보관해요. 사기로 영구 정지되면 피해를 볼 수 있는 회원들에게 닉네임을 알리고, 다른 사람이 그 닉네임을 쓰지 못하도록 해시를 보관해요. 사기나 괴롭힘으로 영구 정지되면 1:1 대화 상대는 90일 동안 그 대화를 읽고 저장할 수 있어요.',
          "Only moderators and the server's operator see what a report attaches, screenshots included, and it is erased 90 days after the case closes. When someone opens the report form, we hold a copy of the item for one hour. A nickname that you change is kept for 30 days. After a ban for a scam, we give the nickname to the members at risk, and keep a hash of it so that nobody else can take it. After a ban for a scam or harassment, each person who had a one-to-one chat with the member can read and save it for 90 days.",
        ],
      ],
      [
        ['운영팀에 보낸 문의', 'Messages to the staff'],
        [
          '문의 내용과 적어 주신 연락처는 운영팀만 봐요. 계정과 연결하지 않고, 처리가 끝나거나 90일이 지나면 지워요.',
          'Only moderators read your message and the contact that you give. They are not linked to an account, and are erased when the request is closed, or after 90 days.',
        ],
      ],
      [
        ['오류 보고', 'Crash reports'],
        [
          '운영자가 켠 경우에만 회원 번호와 함께 Sentry로 보내요. 메시지 내용은 보내지 않아요.',
          'Only if the operator turns them on, these go to Sentry with your member id and no message text.',
        ],
      ],
      [
        ['탈퇴하면 지워지는 것', 'What deletion removes'],
        [
          '프로필, 이메일, 생년월일, 사진, 게시글, 동네 소식, 후기 글, 발행하지 않은 매거진 기사가 지워져요.',
          'Your profile, email, birth date, photos, listings, quick posts, rating comments and unpublished magazine articles.',
        ],
      ],
      [
        ['탈퇴 후에도 남는 것', 'What is kept after deletion'],
        [
          '메시지, 질문, 답변과 발행한 매거진 기사(사진 포함)는 "탈퇴한 회원"의 글로 남아요. 탈퇴할 때 그 내용도 지우도록 고를 수 있어요. 영구 정지된 계정은 항상 지워져요. 내가 연 모임의 제목, 이름 없는 별점과 참석 기록, 신고 사실과 운영 조치 기록도 남아요. 신고된 내용의 사본(당시 닉네임과 사진 포함)과 내가 쓴 신고와 이의 신청의 내용은 처리가 끝난 뒤 90일 동안 보관해요. 소셜 로그인 식별자와 토큰은 그 서비스와 연결을 끊을 때까지, 길어도 31일 동안 남아요.',
          'Messages, questions, answers and published magazine articles, with the articles’ photos, stay as those of a "deleted user", unless you choose to erase their text or were banned. The titles of meetups that you hosted, unnamed stars and attendance, and the record of reports and moderation decisions stay. A copy of anything reported, with your nickname and photos at the time, and the text of your own reports and appeals, are kept until 90 days after its case closes. A social id and its token stay until its provider has unlinked it, for 31 days at most.',
        ],
      ],
      [
        ['탈퇴와 이용 제한', 'Deletion and sanctions'],
        [
          '탈퇴해도 이용 제한은 풀리지 않아요. 탈퇴한 계정의 이메일이나 소셜 식별자는 원래 값 대신 비밀 키로 만든 해시만 30일 동안 보관해요. 신고를 검토 중이거나 정지 중이면 끝날 때까지, 영구 정지라면 정지가 유지되는 동안 보관해요. 같은 이메일이나 소셜 계정으로 만든 새 계정에는 정지가 이어지고, 영구 정지라면 가입할 수 없어요. 신고를 검토 중이거나 사기나 괴롭힘으로 영구 정지된 뒤에 탈퇴하면, 내용을 지우도록 골랐더라도 닉네임과 1:1 대화는 검토가 끝날 때까지, 또는 위의 90일 동안 남아요.',
          "Deleting an account does not end a sanction. Of a deleted account's email or social id we keep only a keyed hash, for 30 days. We keep it longer only while a case waits, a suspension runs or a ban stands. A suspension follows that email or social id into a new account, and a ban bars it. If you delete the account while a case about you waits, or after a ban for a scam or harassment, your nickname and one-to-one messages stay until the case is decided, or for the 90 days above, even if you chose to erase your text.",
        ],
      ],
      [
        ['내 권리', 'Your rights'],
        [
          '설정에서 이메일을 고치거나, 내 데이터와 사진을 내려받거나, 계정을 삭제할 수 있어요.',
          'You can correct your email, download your data and photos, or delete your account in Settings.',
        ],
      ],
    ),
    'child-safety': policy(
      ['아동 안전 기준', 'Child safety standards'],
      [
        ['미성년자는 가입할 수 없어요', 'No minors'],
        [
          '가입할 때 생년월일을 확인하고, 만 18세 미만이면 계정을 만들지 않아요.',
          'Sign-up asks for a birth date, and creates no account for anyone under 18.',
        ],
      ],
      [
        ['아동 성착취 금지', 'No child sexual abuse or exploitation'],
        [
          '아동을 성적으로 다루거나 착취하는 모든 내용과 행동을 금지해요. 확인되면 내용을 숨기고 영구 정지하며, 법에 따라 관계 기관에 알려요.',
          'All such content and conduct is forbidden. We hide it, ban the account and inform the authorities as the law requires.',
        ],
      ],
      [
        ['신고 방법', 'How to report'],
        [
          '어느 화면에서든 메뉴의 신고에서 "미성년자"를 고르면 가장 먼저 검토해요. 위급하면 현지 경찰에 먼저 연락하세요.',
          'Choose Report in any menu, then "Underage". Those reports are reviewed first. If a child is in danger, call the local police first.',
        ],
      ],
    ),
    support: policy(
      ['도움말과 연락처', 'Help and contacts'],
      [
        ['위급할 때', 'In an emergency'],
        [
          '현지 경찰이나 구급 번호로 먼저 연락하세요. 이 서비스는 긴급 구조를 하지 않아요.',
          'Call the local police or ambulance first. This service is not an emergency service.',
        ],
      ],
      [
        ['신고와 차단', 'Reporting and blocking'],
        [
          '프로필, 모임, 메시지, 글의 메뉴에서 할 수 있어요. 누가 신고했는지는 상대방에게 알리지 않아요.',
          'Both are in the menu of every profile, meetup, message and post. No one is told who reported them.',
        ],
      ],
      [
        ['계정 삭제', 'Deleting your account'],
        [
          '앱이나 웹에서 로그인한 뒤 프로필의 설정에서 삭제할 수 있어요.',
          'Sign in, in the app or on the web, and open Settings from your profile.',
        ],
      ],
    ),
  }),
);
