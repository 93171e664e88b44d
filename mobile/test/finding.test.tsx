import { afterEach, expect, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { dehydrate } from '@tanstack/react-query';
import { persistOptions, queryClient } from '@/services/query-client';
import { endSignIn } from '@/services/sign-in';
import { launchApp, sampleMember } from './app';

afterEach(() => endSignIn({ forget: true }));

test("a question begun from the travellers' list is for travellers", async () => {
  await launchApp((await sampleMember('traveller')).token, '/questions?audience=travellers');
  fireEvent.press(await screen.findByLabelText('질문하기'));
  await screen.findByText('누구에게 물을까요?');
  expect(screen.getAllByLabelText('여행자끼리').at(-1)).toBeChecked();
});

test('a search for meetups is not saved on the device', async () => {
  await launchApp((await sampleMember('traveller')).token, '/meetups');
  fireEvent.press(await screen.findByLabelText('검색'));
  fireEvent.changeText(await screen.findByPlaceholderText(/^등산/), '혼자만 아는 검색어');
  await screen.findByText('조건에 맞는 모임이 없어요');
  expect(JSON.stringify(dehydrate(queryClient, persistOptions.dehydrateOptions))).not.toContain('혼자만');
});
