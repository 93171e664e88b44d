import { defineStrings } from '@/i18n/strings';

export const photoStrings = defineStrings({
  photo: ['사진', 'Photo'],
  numbered: ['사진 {number} / {total}', 'Photo {number} of {total}'],
  add: ['사진 추가', 'Add a photo'],
  remove: ['사진 빼기', 'Remove photo'],
  previous: ['이전 사진', 'Previous photo'],
  next: ['다음 사진', 'Next photo'],
  retry: ['사진 다시 올리기', 'Upload again'],
  uploading: ['사진을 올리는 중', 'Uploading'],
  tooMany: ['사진은 {count}장까지만 더 넣을 수 있어요.', 'Only {count} more can be added.'],
  deniedTitle: ['사진 접근이 꺼져 있어요', 'Photo access is off'],
  deniedMessage: [
    '설정에서 사진 접근을 허용하면 사진을 올릴 수 있어요.',
    'Allow photo access in Settings to add photos.',
  ],
  openSettings: ['설정 열기', 'Open Settings'],
});
