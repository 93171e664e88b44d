import { accountRoutes } from '@hanin/contract/account';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ListRow } from '@/components/ListRow';
import { toast } from '@/components/overlays/store';
import { useStrings } from '@/i18n/strings';
import { api, messageOf } from '@/services/api';
import { useIsOnline } from '@/services/connectivity';
import { saveFile } from '@/services/save-file';
import { settingsStrings } from './strings';

async function downloadMyData(): Promise<void> {
  await saveFile('my-data.json', 'application/json', JSON.stringify(await api(accountRoutes.download), null, 2));
}

export function DownloadRow(): ReactElement {
  const t = useStrings(settingsStrings);
  const isOnline = useIsOnline();
  const download = useMutation({ mutationFn: downloadMyData, onError: (error) => toast(messageOf(error)) });
  return (
    <ListRow
      disc
      icon="download-outline"
      label={t('download')}
      end={null}
      disabled={!isOnline || download.isPending}
      onPress={download.mutate}
    />
  );
}
