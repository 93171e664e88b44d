import { defineStrings } from './strings';

export const commonStrings = defineStrings({
  appName: ['한인 커뮤니티', 'Korean Expat Community'],
  back: ['뒤로', 'Back'],
  close: ['닫기', 'Close'],
  cancel: ['취소', 'Cancel'],
  save: ['저장', 'Save'],
  next: ['다음', 'Next'],
  edit: ['수정', 'Edit'],
  delete: ['삭제', 'Delete'],
  report: ['신고', 'Report'],
  more: ['더 보기', 'More'],
  menu: ['메뉴', 'Menu'],
  search: ['검색', 'Search'],
  all: ['전체', 'All'],
  retry: ['다시 시도', 'Try again'],
  loading: ['불러오는 중', 'Loading'],
  deletedUser: ['탈퇴한 회원', 'deleted user'],
  offline: ['오프라인이에요. 저장된 내용을 보여 드려요.', 'You are offline. Showing what was saved.'],
  unreachable: [
    '서버에 연결할 수 없어요. 인터넷 연결을 확인해 주세요.',
    'Cannot reach the server. Check your connection.',
  ],
  timedOut: ['응답이 너무 늦어요. 다시 시도해 주세요.', 'This is taking too long. Please try again.'],
  failed: ['문제가 생겼어요. 다시 시도해 주세요.', 'Something went wrong. Please try again.'],
});
