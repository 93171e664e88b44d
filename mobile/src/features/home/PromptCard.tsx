import type { ReactElement, ReactNode } from 'react';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';

export function PromptCard({
  title,
  hint,
  children,
}: {
  title: string;
  hint: string;
  children: ReactNode;
}): ReactElement {
  return (
    <Card>
      <Text as="title">{title}</Text>
      <Text as="detail" tone="muted">
        {hint}
      </Text>
      {children}
    </Card>
  );
}
