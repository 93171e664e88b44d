import { commonStrings } from '@/i18n/common';
import { defineStrings, stringsNow } from '@/i18n/strings';
import { confirm, type MenuItem, type Question } from './store';

const strings = defineStrings({
  title: ['이 글을 삭제할까요?', 'Delete this?'],
  message: ['삭제하면 되돌릴 수 없어요.', 'This cannot be undone.'],
});

export function editItem(onPress: () => void): MenuItem {
  return { label: stringsNow(commonStrings)('edit'), icon: 'create-outline', onPress };
}

/** A menu's Delete, which asks first. */
export function deleteItem(onConfirm: () => void, wording?: Pick<Question, 'title' | 'message'>): MenuItem {
  const t = stringsNow(strings);
  const label = stringsNow(commonStrings)('delete');
  return {
    label,
    icon: 'trash-outline',
    danger: true,
    async onPress() {
      if (await confirm({ title: t('title'), message: t('message'), ...wording, confirmLabel: label, danger: true }))
        onConfirm();
    },
  };
}
