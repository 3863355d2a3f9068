export const signIn = {
  heading: 'Welcome to ',
  headingAccent: 'Tandian',
  introduction: 'We’ll text you a code. If you’re new, this creates your account.',
  phone: 'Phone number',
  sendCode: 'Send code',
  codeSent: 'We sent a code to {{phone}}. It works for 5 minutes.',
  code: '6-digit code',
  submit: 'Sign in',
  changePhone: 'Use another number',
  resend: 'Send a new code',
  resendIn: 'New code in {{secondsLeft}} s',
  agreement: 'By signing in, you agree to these:',
};
