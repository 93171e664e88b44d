import type { ReactElement } from 'react';
import { Linking, Platform } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { defineStrings, useStrings } from '@/i18n/strings';
import { askForPushPermission, usePushPermission } from './permission';

const strings = defineStrings({
  unasked: [
    '알림을 켜면 모임과 메시지를 놓치지 않아요.',
    'Turn on alerts so that you do not miss meetups and messages.',
  ],
  denied: [
    '이 기기에서 알림이 꺼져 있어요. 기기나 브라우저 설정에서 켤 수 있어요.',
    'Alerts are off on this device. You can turn them on in its settings, or the browser’s.',
  ],
  allow: ['알림 켜기', 'Turn on alerts'],
  settings: ['설정 열기', 'Open settings'],
});

export function PermissionCard(): ReactElement | null {
  const t = useStrings(strings);
  const permission = usePushPermission();
  if (permission !== 'unasked' && permission !== 'denied') return null;
  return (
    <Card>
      <Text>{t(permission)}</Text>
      {permission === 'unasked' ? (
        <Button label={t('allow')} onPress={() => void askForPushPermission()} />
      ) : (
        Platform.OS !== 'web' && (
          <Button kind="outline" label={t('settings')} onPress={() => void Linking.openSettings()} />
        )
      )}
    </Card>
  );
}
