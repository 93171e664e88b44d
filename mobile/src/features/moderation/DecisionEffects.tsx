import { hasVictim, isInForce, isSanction } from '@hanin/contract/case-rules';
import type { CaseFile, Decision } from '@hanin/contract/moderation';
import { SAFETY_LIMITS } from '@hanin/contract/safety';
import type { ReactElement } from 'react';
import { Effects } from '@/features/safety/Effects';
import { defineStrings, useStrings } from '@/i18n/strings';

const strings = defineStrings({
  dismiss: ['위반이 아닌 것으로 마무리해요.', 'The case closes as no breach.'],
  keep: [
    '새 신고를 마무리하고, 앞서 내린 조치는 그대로 둬요.',
    'The new reports close, and the earlier decision stands.',
  ],
  restored: ['숨겨진 내용이 지금 모습 그대로 다시 보여요.', 'The hidden item shows again, as it is now.'],
  uphold: ['이의 신청을 받아들이지 않고 조치를 유지해요.', 'The appeal is declined, and the decision stands.'],
  reverse: [
    '앞서 내린 조치를 취소해요. 나중에 다시 결정할 수 있어요.',
    'The earlier decision is undone. You can decide again later.',
  ],
  reopen: ['기각을 취소하고 대기 목록으로 돌려보내요.', 'The dismissal is undone, and the case returns to the queue.'],
  replaces: ['앞서 내린 조치는 이 조치로 바뀌어요.', 'This replaces the earlier decision.'],
  warns: [
    '최근 {days}일 안에 메시지를 받았거나 모임에 신청한 회원에게 닉네임과 함께 사기 경고를 보내요.',
    'Those whom the member messaged, or who asked to join their meetups, in the last {days} days get a scam warning with the nickname.',
  ],
  savable: [
    '1:1 대화 상대는 {days}일 동안 그 대화를 저장할 수 있어요.',
    'Anyone who had a one-to-one chat with the member can save it for {days} days.',
  ],
  unbans: [
    '취소된 모임과 잃은 자리는 돌아오지 않아요. 사기 경고를 보냈다면 정정 알림이 가요.',
    'Cancelled meetups and lost seats do not come back. Any scam warning is corrected.',
  ],
  follows: [
    '이미 탈퇴한 회원이에요. 같은 이메일이나 소셜 계정으로 만든 새 계정에 적용돼요.',
    'The member has deleted the account. This applies to any new one with the same email or social identity.',
  ],
  erases: ['이름 없이 남아 있던 글과 메시지는 완전히 지워져요.', 'What they left without a name is erased for good.'],
  reveals: [
    '1:1 대화의 메시지를 숨기면 누가 신고했는지 짐작할 수 있어요.',
    'Hiding a one-to-one message lets its sender guess who reported it.',
  ],
  told: ['회원에게 사유를 알리고, 이의 신청을 받을 수 있어요.', 'The member is told the reason, and can appeal.'],
});

/** Everything that confirming the sheet will do. */
export function DecisionEffects({ item, decision }: { item: CaseFile; decision: Decision }): ReactElement {
  const t = useStrings(strings);
  const { action, reason } = decision;
  const stands = isInForce(item);
  const wasBanned = stands && item.action === 'ban';
  const isHiddenByDecision = stands && item.hidesItem;

  if (action === 'dismiss')
    return (
      <Effects more={[t(item.action ? 'keep' : 'dismiss'), item.autoHidden && !isHiddenByDecision && t('restored')]} />
    );
  if (action === 'reverse')
    return (
      <Effects
        more={[t(item.action ? 'reverse' : 'reopen'), isHiddenByDecision && t('restored'), wasBanned && t('unbans')]}
      />
    );
  if (!isSanction(action)) return <Effects more={[t('uphold')]} />;

  const hidesItem = action === 'hide' || !!decision.hideItem;
  const replacesNickname = item.targetType === 'user' && hidesItem && !!decision.replaceNickname;
  const isBan = action === 'ban';
  const hasLeft = item.author.accountState === 'deleted';
  return (
    <Effects
      terms={{ action, targetType: item.targetType, hidesItem, replacesNickname }}
      more={[
        isBan && reason === 'scam' && t('warns', { days: SAFETY_LIMITS.warningDays }),
        isBan && hasVictim(reason) && t('savable', { days: SAFETY_LIMITS.evidenceDays }),
        !isBan && hidesItem && item.targetType === 'message' && t('reveals'),
        stands && t('replaces'),
        wasBanned && !isBan && t('unbans'),
        hasLeft ? action !== 'hide' && t('follows') : t('told'),
        hasLeft && isBan && t('erases'),
      ]}
    />
  );
}
