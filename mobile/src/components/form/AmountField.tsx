import { formatPrice } from '@hanin/contract/prices';
import { readPrice } from '@hanin/contract/typed-prices';
import { useRef, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useLanguage } from '@/i18n/language';
import { defineStrings, useStrings } from '@/i18n/strings';
import type { Bound } from '@/lib/forms';
import { Chip, ChipGroup } from '../Chip';
import { Labelled } from './Labelled';
import { TextField } from './TextField';

const strings = defineStrings({
  example: ['예: 1,200 또는 3만 5천', 'For example: 1,200'],
  empty: ['금액을 적으면 어떻게 보일지 알려 드려요.', 'Type an amount to see how it will show.'],
  preview: ['이렇게 올라가요: {amount}', 'Shows as {amount}'],
  chooseBelow: ['아래에서 통화를 골라 주세요.', 'Choose the currency below.'],
  currency: ['통화', 'Currency'],
  whichDollar: ['어느 나라 달러인가요?', 'Which dollar?'],
  whichCurrency: ['어느 통화인가요?', 'Which currency?'],
});

/** Offered beside the region's own. */
const COMMON_CURRENCIES = ['KRW', 'USD', 'EUR'];

interface Props {
  label: string;
  /** The chosen currency, as an ISO 4217 code. */
  currency: string;
  /** The region's currency, which is offered first. */
  localCurrency?: string;
  onCurrencyChange: (currency: string) => void;
  /** A rent may be typed with its month, as in 월 800유로. */
  isRent?: boolean;
  /** Words the preview, where readers see more than the plain amount. */
  describe?: (amount: number, currency: string) => string;
}

/**
 * An amount of money with its currency. The form holds the text as it was typed, for `readPrice`.
 * Typing another currency's mark switches to it, or asks when the mark fits several.
 */
export function AmountField<Values extends FieldValues>({
  control,
  name,
  label,
  currency,
  localCurrency = currency,
  onCurrencyChange,
  isRent,
  describe = formatPrice,
}: Props & Bound<Values>): ReactElement {
  const t = useStrings(strings);
  const language = useLanguage();
  const { field } = useController({ control, name });
  const typed = String(field.value ?? '');
  const lastSwitch = useRef<{ text: string; from: string }>(undefined);
  const reading = readPrice(typed, currency, { isRent });
  const named = reading.amount === null ? reading.namedCurrencies : [];
  const mustAsk = named.length > 1;
  const offered = mustAsk ? named : [...new Set([localCurrency, ...COMMON_CURRENCIES, currency, ...named])];

  function hint(): string {
    if (reading.amount !== null) return t('preview', { amount: describe(reading.amount, currency) });
    if (mustAsk) return t('chooseBelow');
    return typed.trim() === '' ? t('empty') : reading.reason[language];
  }

  function change(text: string): void {
    field.onChange(text);
    const earlier = lastSwitch.current;
    // A word may only have begun like a currency: "5 lak" is in kip, but "5 lakh" is not.
    const before = earlier && text.startsWith(earlier.text) ? earlier.from : currency;
    const next = readPrice(text, before, { isRent });
    const [only, another] = next.amount === null ? next.namedCurrencies : [];
    if (only && !another) {
      lastSwitch.current = { text, from: before };
      onCurrencyChange(only);
    } else if (next.amount !== null && before !== currency) {
      onCurrencyChange(before);
    }
  }

  function choose(code: string): void {
    lastSwitch.current = undefined;
    onCurrencyChange(code);
    // Checks the amount again, which clears a refusal that was about the old currency.
    field.onChange(typed);
  }

  return (
    <>
      {/* A number pad has neither Hangul nor currency signs. */}
      <TextField
        control={control}
        name={name}
        label={label}
        inputMode="text"
        autoCorrect={false}
        autoCapitalize="none"
        placeholder={t('example')}
        hint={hint()}
        onChangeText={change}
      />
      <Labelled label={t(!mustAsk ? 'currency' : named.includes('USD') ? 'whichDollar' : 'whichCurrency')}>
        <ChipGroup>
          {offered.map((code) => (
            <Chip key={code} label={code} selected={code === currency} onPress={() => choose(code)} />
          ))}
        </ChipGroup>
      </Labelled>
    </>
  );
}
