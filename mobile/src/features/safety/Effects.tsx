import { effectsOf, type SanctionTerms } from '@hanin/contract/sanction-effects';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import { useLanguage } from '@/i18n/language';

/** A list of what a sanction does, followed by any further sentences. */
export function Effects({ terms, more = [] }: { terms?: SanctionTerms; more?: (string | false)[] }): ReactElement {
  const language = useLanguage();
  const sentences = [...(terms ? effectsOf(terms).map((effect) => effect[language]) : []), ...more];
  return (
    <Column role="list" gap="xs">
      {sentences.map(
        (sentence) =>
          sentence !== false && (
            <Row key={sentence} role="listitem" style={styles.effect}>
              <Text as="detail" tone="muted" aria-hidden>
                •
              </Text>
              <Text as="detail" fill>
                {sentence}
              </Text>
            </Row>
          ),
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ effect: { alignItems: 'flex-start' } });
