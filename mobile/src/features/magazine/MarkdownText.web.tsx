import { lazy, Suspense, type ReactElement } from 'react';
import { Skeleton } from '@/components/state/Skeleton';
import { Text } from '@/components/Text';

interface Props {
  source: string;
}

function PlainText({ source }: Props): ReactElement {
  return <Text>{source}</Text>;
}

// Without a connection the renderer may not load, and Markdown still reads as text.
const Rendered = lazy(() =>
  import('./RenderedMarkdown').then(
    ({ RenderedMarkdown }) => ({ default: RenderedMarkdown }),
    () => ({ default: PlainText }),
  ),
);

export function MarkdownText({ source }: Props): ReactElement {
  return (
    <Suspense fallback={<Skeleton bare cards={1} />}>
      <Rendered source={source} />
    </Suspense>
  );
}
