import type { Listing } from '@hanin/contract/listings';
import { formatPrice } from '@hanin/contract/prices';
import { defineStrings, useStrings } from '@/i18n/strings';

export const listingStrings = defineStrings({
  jobs: ['구인구직', 'Jobs'],
  secondhand: ['중고거래', 'Second-hand'],
  realEstate: ['부동산', 'Real estate'],
  jobsClosed: ['채용 완료', 'Filled'],
  secondhandClosed: ['판매 완료', 'Sold'],
  realEstateClosed: ['거래 완료', 'Taken'],
  rent: ['임대', 'For rent'],
  sale: ['매매', 'For sale'],
  free: ['나눔', 'Free'],
  write: ['글 올리기', 'Post'],
  viewFirst: [
    '집을 직접 보기 전에는 돈이나 신분증 사진을 보내지 마세요.',
    'Never send money or a photo of your ID before you have viewed the place.',
  ],
});

type ShownTerms = Pick<Listing, 'board' | 'price' | 'currency' | 'payText' | 'dealType'>;

/** Gives a function that words a price or a job's pay, such as "임대 €1,200.00". A job with no pay gives no words. */
export function useTermsWording(): (terms: ShownTerms) => string {
  const t = useStrings(listingStrings);
  return ({ board, price, currency, payText, dealType }) => {
    if (price === null || currency === null) return payText ?? '';
    if (price === 0 && board === 'secondhand') return t('free');
    return [board === 'realEstate' && dealType && t(dealType), formatPrice(price, currency)].filter(Boolean).join(' ');
  };
}
