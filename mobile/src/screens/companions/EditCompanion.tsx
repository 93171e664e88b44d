import { companionRoutes, NewCompanion, type Companion } from '@hanin/contract/companions';
import type { ReactElement } from 'react';
import { PendingScreen } from '@/components/state/PendingScreen';
import { CompanionForm } from '@/features/companions/CompanionForm';
import { fetchFresh, useApi } from '@/lib/queries';
import { useEditForm } from '@/lib/useEditForm';
import { useParams } from '@/navigation/params';
import { api } from '@/services/api';

function valuesOf({ regionId, from, to, text, activity, womenOnly, gender, ageBand }: Companion): NewCompanion {
  return {
    regionId,
    from,
    to,
    text,
    activity,
    womenOnly,
    showsGender: gender !== null,
    showsAgeBand: ageBand !== null,
  };
}

function EditForm({ post }: { post: Companion }): ReactElement {
  const params = { id: post.id };
  const form = useEditForm({
    schema: NewCompanion,
    item: post,
    valuesOf,
    draftKey: `companion/${post.id}`,
    read: () => fetchFresh(companionRoutes.detail, { params }),
    write: (body) => api(companionRoutes.update, { params, body }),
  });
  return <CompanionForm form={form} submit={form.save} />;
}

export function EditCompanion(): ReactElement {
  const { id } = useParams<'EditCompanion'>();
  const query = useApi(companionRoutes.detail, { params: { id } });
  return query.data ? <EditForm post={query.data} /> : <PendingScreen modal query={query} />;
}
