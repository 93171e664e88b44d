import { accountRoutes, Closure } from '@hanin/contract/account';
import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { ToggleField } from '@/components/form/Toggle';
import { useSubmit } from '@/components/form/useSubmit';
import { Body, BottomBar, Screen } from '@/components/layout/Screen';
import { Column, Divider } from '@/components/layout/Stack';
import { TitleBar } from '@/components/layout/TitleBar';
import { confirm, toast } from '@/components/overlays/store';
import { Text } from '@/components/Text';
import { PasswordField } from '@/features/auth/PasswordField';
import { forgetMember } from '@/features/auth/sign-in';
import { useMe } from '@/features/members/me';
import { openPolicy, policyStrings } from '@/features/safety/policies';
import { DownloadRow } from '@/features/settings/DownloadRow';
import { settingsStrings } from '@/features/settings/strings';
import { defineStrings, useStrings } from '@/i18n/strings';
import { useSchemaForm } from '@/lib/forms';
import { api } from '@/services/api';

const strings = defineStrings({
  goes: ['지워지는 것', 'What goes'],
  goesText: [
    '프로필, 이메일, 생년월일, 사진, 게시판 글, 동네 소식, 후기 글이 지워져요.',
    'Your profile, email, birth date, photos, listings, quick posts and rating comments.',
  ],
  meetups: ['모임', 'Meetups'],
  meetupsText: [
    '참가한 모임에서는 빠지고, 내가 연 모임은 참가자에게 알린 뒤 취소돼요.',
    'You leave those that you joined. Those that you host are cancelled, and their attendees are told.',
  ],
  stays: ['남는 것', 'What stays'],
  staysText: [
    '메시지, 질문, 답변은 "탈퇴한 회원"의 글로 남아요. 신고된 내용의 사본은 정해진 기간 동안 보관해요.',
    'Messages, questions and answers stay as those of a "deleted user". Copies of anything reported are kept for a set time.',
  ],
  articles: [
    '발행한 기사는 이름 없이 매거진에 남아요. 이 항목을 고르면 기사도 지워져요.',
    'Your published articles stay in the magazine without your name. Choosing this deletes them too.',
  ],
  eraseText: ['내 메시지, 질문, 답변의 내용도 지우기', 'Also erase the text of my messages, questions and answers'],
  sure: ['정말 계정을 삭제할까요?', 'Delete your account?'],
  final: ['삭제한 계정은 되돌릴 수 없어요.', 'This cannot be undone.'],
  confirm: ['영구 삭제', 'Delete for good'],
  done: ['계정을 삭제했어요. 그동안 고마웠어요.', 'Your account is deleted. Thank you for being here.'],
});

export function DeleteAccount(): ReactElement {
  const t = useStrings(strings);
  const title = useStrings(settingsStrings)('deleteAccount');
  const { hasPassword, accountState, role } = useMe();
  const form = useSchemaForm(Closure, { password: hasPassword ? '' : undefined, eraseText: false });
  const { control } = form;

  const submit = useSubmit(form, async (body) => {
    if (!(await confirm({ title: t('sure'), message: t('final'), confirmLabel: t('confirm'), danger: true }))) return;
    await api(accountRoutes.close, { body });
    await forgetMember();
    toast(t('done'));
  });

  const footer = (
    <BottomBar>
      <Button kind="danger" label={title} needsServer {...submit} />
    </BottomBar>
  );
  return (
    <Screen header={<TitleBar title={title} />} footer={footer}>
      <Body>
        {(['goes', 'meetups', 'stays'] as const).map((topic) => (
          <Column key={topic} gap="xs">
            <Text as="label">{t(topic)}</Text>
            <Text tone="muted">{t(`${topic}Text`)}</Text>
          </Column>
        ))}
        <Button kind="quiet" label={useStrings(policyStrings)('privacy')} onPress={() => openPolicy('privacy')} />
        {accountState === 'banned' ? <Divider /> : <DownloadRow format="zip" />}
        <ToggleField
          control={control}
          name="eraseText"
          label={t('eraseText')}
          hint={role === 'editor' ? t('articles') : undefined}
        />
        {hasPassword && <PasswordField control={control} name="password" />}
      </Body>
    </Screen>
  );
}
