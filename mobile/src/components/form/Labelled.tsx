import type { ReactElement, ReactNode } from 'react';
import { Column, Row } from '../layout/Stack';
import { Text } from '../Text';

interface Props {
  label: string;
  hint?: string;
  error?: string;
  /** Shown at the end of the label's line, such as a counter. */
  aside?: ReactNode;
  children: ReactNode;
}

/** A control with its label above and its error or hint below. */
export function Labelled({ label, hint, error, aside, children }: Props): ReactElement {
  return (
    <Column gap="xs">
      <Row>
        <Text as="label" fill>
          {label}
        </Text>
        {aside}
      </Row>
      {children}
      {!!(error ?? hint) && (
        <Text as="detail" tone={error ? 'danger' : 'muted'} aria-live="polite">
          {error ?? hint}
        </Text>
      )}
    </Column>
  );
}
