import { defineStrings } from '@/i18n/strings';

export const authStrings = defineStrings({
  signIn: ['로그인', 'Sign in'],
  signUp: ['가입하기', 'Sign up'],
  newHere: ['처음이라면 가입하기', 'New here? Sign up'],
  email: ['이메일', 'Email'],
  password: ['비밀번호', 'Password'],
  showPassword: ['입력한 글자 보기', 'Show what you typed'],
  hidePassword: ['입력한 글자 가리기', 'Hide what you typed'],
  passwordHint: ['{min}자 이상', 'At least {min} characters'],
  newPassword: ['새 비밀번호', 'New password'],
  forgotPassword: ['비밀번호를 잊었어요', 'I forgot my password'],
  resetPassword: ['비밀번호 재설정', 'Reset password'],
  othersSignedOut: [
    '비밀번호를 바꾸면 다른 기기에서는 로그아웃돼요.',
    'A new password signs you out on other devices.',
  ],
  passwordChanged: ['비밀번호를 바꿨어요.', 'Your password is changed.'],
  tryNewPassword: [
    '서버의 답을 받지 못했지만 비밀번호는 바뀌었을 수 있어요. 로그인할 때 새 비밀번호부터 써 보세요.',
    'No reply came, but your password may have changed. When you sign in, try the new one first.',
  ],
  code: ['인증번호', 'Confirmation code'],
  sendCode: ['인증번호 받기', 'Send a code'],
  sendCodeAgain: ['인증번호 다시 받기', 'Send a new code'],
  codeSent: ['인증번호를 메일로 보냈어요.', 'We mailed you a code.'],
});

export const EMAIL_INPUT = {
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;

export const CODE_INPUT = { inputMode: 'numeric', autoComplete: 'one-time-code' } as const;
