import { hasVictim } from '@hanin/contract/case-rules';
import { NewReport, safetyRoutes, type ReportReason } from '@hanin/contract/safety';
import { useState, type ReactElement } from 'react';
import { v4 as uuid } from 'uuid';
import { FormScreen } from '@/components/form/FormScreen';
import { Toggle } from '@/components/form/Toggle';
import { toast } from '@/components/overlays/store';
import { blockMember } from '@/features/blocks/block';
import { offerRemoval } from '@/features/blocks/offer-removal';
import { ReportSent } from '@/features/moderation/ReportSent';
import { ReportFields } from '@/features/safety/ReportFields';
import { defineStrings, useStrings } from '@/i18n/strings';
import { useSchemaForm } from '@/lib/forms';
import { useApi } from '@/lib/queries';
import { goBack } from '@/navigation/navigate';
import { useParams } from '@/navigation/params';
import { api } from '@/services/api';
import { refreshEverything } from '@/services/query-client';

const strings = defineStrings({
  title: ['신고하기', 'Report'],
  block: ['신고하면서 차단하기', 'Also block this member'],
  anonymous: [
    '신고한 것도, 차단한 것도 상대방에게 알리지 않아요',
    'They are not told that you reported or blocked them',
  ],
  send: ['신고 보내기', 'Send report'],
  sent: ['신고를 접수했어요. 결과가 나오면 알려 드릴게요.', 'Report sent. We will tell you the outcome.'],
});

/** Asked once for each opening of the form, since asking again would replace what the server holds. */
const ONCE = { staleTime: 'static', gcTime: 0, meta: { persist: false, constant: true } } as const;

export function ReportForm(): ReactElement {
  const t = useStrings(strings);
  const { targetType, targetId, roomId } = useParams<'ReportForm'>();
  const target = { targetType, targetId, roomId };
  const subject = useApi(safetyRoutes.holdSubject, { body: target }, ONCE).data;
  const [id] = useState(() => uuid());
  const form = useSchemaForm(NewReport, { id, targetType, targetId, detail: '', photoUrls: [] }, `report/${targetId}`);
  const [alsoBlock, setAlsoBlock] = useState(false);
  const [sentFor, setSentFor] = useState<ReportReason>();

  async function submit(values: NewReport): Promise<ReportReason> {
    try {
      await api(safetyRoutes.report, { body: { ...values, ...target } });
    } finally {
      // The block protects the member, so it goes through even if the report is refused.
      if (alsoBlock && subject) await blockMember(subject.authorId);
    }
    // This report may be the one that hides the item.
    void refreshEverything();
    return values.reason;
  }

  function finish(reason: ReportReason): void {
    const isAboutPerson = targetType === 'user' || targetType === 'message';
    const mayWantBlock = isAboutPerson && !alsoBlock && !!subject?.nickname && !subject.isBlocked;
    if (hasVictim(reason) || mayWantBlock || subject?.rooms.length) setSentFor(reason);
    else goBack();
    toast(t('sent'));
    if (alsoBlock && subject) void offerRemoval({ id: subject.authorId, nickname: subject.nickname });
  }

  if (sentFor)
    return (
      <ReportSent reason={sentFor} subject={subject && { ...subject, isBlocked: subject.isBlocked || alsoBlock }} />
    );
  return (
    <FormScreen title={t('title')} form={form} submitLabel={t('send')} submit={submit} onDone={finish}>
      <ReportFields control={form.control} target={target} subject={subject} />
      {!!subject?.nickname && !subject.isBlocked && (
        <Toggle label={t('block')} hint={t('anonymous')} value={alsoBlock} onChange={setAlsoBlock} />
      )}
    </FormScreen>
  );
}
