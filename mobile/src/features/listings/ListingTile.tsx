import type { Listing } from '@hanin/contract/listings';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import { Photo } from '@/features/media/Photo';
import { useNameOf } from '@/features/members/strings';
import { useDates } from '@/i18n/dates';
import { useNow } from '@/lib/useNow';
import { push } from '@/navigation/navigate';
import { corner } from '@/theme/metrics';
import { rememberListing } from './cache';
import { ListingTerms } from './ListingTerms';

export function ListingTile({ listing }: { listing: Listing }): ReactElement {
  const nameOf = useNameOf();
  const age = useDates().ago(listing.createdAt, useNow());
  const [cover] = listing.photoUrls;

  function open(): void {
    rememberListing(listing);
    push('ListingPage', { id: listing.id });
  }

  return (
    <Card onPress={open}>
      <Row gap="md">
        <Column fill gap="xs">
          <Text as="title" numberOfLines={2}>
            {listing.title}
          </Text>
          <ListingTerms listing={listing} as="label" />
          <Text as="detail" tone="muted">
            {nameOf(listing.author)} · {age}
          </Text>
        </Column>
        {!!cover && <Photo url={cover} thumbnail style={styles.cover} />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ cover: { width: 80, height: 80, borderRadius: corner.small } });
