import { toRows } from './message-rows';

test("a scam cue among a poll's choices gets the warning that it would in a message", () => {
  const choices = [{ text: '현장에서 낼게요' }, { text: '디파짓 먼저 보내주세요' }];
  const poll = {
    seq: 1,
    senderId: 'ann',
    text: '어느 쪽이 좋아요?',
    poll: { choices },
    createdAt: '2027-01-06T09:00:00Z',
  };
  const setting = { readerId: 'ben', timeZone: 'UTC', readers: [], dividerSeq: undefined, warnsOfScams: true };
  expect(toRows([poll], setting)).toMatchObject([{ scam: 'deposit' }]);
});
