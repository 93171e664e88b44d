import { defineStrings } from '@/i18n/strings';

export const authStrings = defineStrings({
  signIn: ['로그인', 'Sign in'],
  signUp: ['가입하기', 'Sign up'],
  email: ['이메일', 'Email'],
  password: ['비밀번호', 'Password'],
  passwordHint: ['{min}자 이상', 'At least {min} characters'],
});

export const EMAIL_INPUT = {
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;
