import type { Enrolment } from '@hanin/contract/auth';
import { NICKNAME_LIMIT } from '@hanin/contract/identity';
import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import type * as z from 'zod';
import { TextField } from '@/components/form/TextField';
import { ToggleField } from '@/components/form/Toggle';
import { Column, Row } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { openPolicy, policyStrings } from '@/features/safety/policies';
import { commonStrings } from '@/i18n/common';
import { defineStrings, useStrings } from '@/i18n/strings';
import { TOUCH_TARGET } from '@/theme/metrics';
import { WhereaboutsFields } from './WhereaboutsFields';

const strings = defineStrings({
  birthDate: ['생년월일', 'Date of birth'],
  birthHint: [
    '나이 확인에만 쓰고, 다른 회원에게는 보이지 않아요.',
    'Year, month, day. Used only to check your age; no one else sees it.',
  ],
  birthExample: ['예: 19950301', 'For example: 19950301'],
  terms: ['이용약관과 개인정보 처리방침에 동의해요', 'I accept the terms and the privacy policy'],
});

export const BLANK_ENROLMENT = { birthDate: '', acceptTerms: false, nickname: '', status: 'resident' } as const;

/** The age check and the terms, inside a `FormProvider`. */
export function ConsentFields(): ReactElement {
  const t = useStrings(strings);
  const tPolicy = useStrings(policyStrings);
  const { control } = useFormContext<z.input<typeof Enrolment>>();
  return (
    <>
      <TextField
        control={control}
        name="birthDate"
        label={t('birthDate')}
        hint={t('birthHint')}
        placeholder={t('birthExample')}
        inputMode="numeric"
      />
      <Column>
        <ToggleField control={control} name="acceptTerms" label={t('terms')} />
        <Row gap="lg" wrap>
          {(['terms', 'privacy'] as const).map((name) => (
            <Touchable key={name} role="link" onPress={() => openPolicy(name)} style={styles.link}>
              <Text as="detail" tone="accent" style={styles.underlined}>
                {tPolicy(name)}
              </Text>
            </Touchable>
          ))}
        </Row>
      </Column>
    </>
  );
}

/** What other members will see, inside a `FormProvider`. */
export function FirstProfileFields(): ReactElement {
  const t = useStrings(commonStrings);
  const { control } = useFormContext<z.input<typeof Enrolment>>();
  return (
    <>
      <WhereaboutsFields />
      <TextField control={control} name="nickname" label={t('nickname')} limit={NICKNAME_LIMIT} />
    </>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center' },
  underlined: { textDecorationLine: 'underline' },
});
