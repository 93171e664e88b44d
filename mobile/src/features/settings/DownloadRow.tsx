import { accountRoutes, DOWNLOAD_FILES, type DownloadFormat } from '@hanin/contract/account';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { ListRow } from '@/components/ListRow';
import { toast } from '@/components/overlays/store';
import { defineStrings, useStrings } from '@/i18n/strings';
import { api, messageOf } from '@/services/api';
import { useIsOnline } from '@/services/connectivity';
import { downloadFile } from '@/services/save-file';

const strings = defineStrings({
  json: ['내 데이터 내려받기', 'Download my data'],
  zip: ['사진과 함께 내려받기', 'Download with photos'],
  zipHint: ['내 데이터와 올린 사진을 ZIP 파일 하나로 받아요', 'Your data and the photos you uploaded, in one ZIP file'],
});

async function downloadMyData(format: DownloadFormat): Promise<void> {
  const { path } = await api(accountRoutes.downloadLink, { body: { format } });
  const { name, type } = DOWNLOAD_FILES[format];
  await downloadFile(name, type, path);
}

export function DownloadRow({ format }: { format: DownloadFormat }): ReactElement {
  const t = useStrings(strings);
  const isOnline = useIsOnline();
  const download = useMutation({ mutationFn: downloadMyData, onError: (error) => toast(messageOf(error)) });
  return (
    <ListRow
      disc
      icon={format === 'zip' ? 'images-outline' : 'download-outline'}
      label={t(format)}
      detail={format === 'zip' ? t('zipHint') : undefined}
      end={download.isPending ? <ActivityIndicator aria-hidden /> : null}
      disabled={!isOnline || download.isPending}
      onPress={() => download.mutate(format)}
    />
  );
}
