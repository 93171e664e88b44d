import type { Listing } from '@hanin/contract/listings';
import type { ReactElement } from 'react';
import { Row } from '@/components/layout/Stack';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { useStrings } from '@/i18n/strings';
import { listingStrings, useTermsWording } from './strings';

/** The price or pay, and whether it is still on offer. */
export function ListingTerms({ listing, as }: { listing: Listing; as: 'label' | 'heading' }): ReactElement {
  const t = useStrings(listingStrings);
  const terms = useTermsWording()(listing);
  const isClosed = listing.state === 'closed';
  return (
    <Row wrap>
      {isClosed && <Tag label={t(`${listing.board}Closed`)} />}
      {!!terms && (
        <Text as={as} tone={isClosed ? 'muted' : 'accentStrong'}>
          {terms}
        </Text>
      )}
    </Row>
  );
}
