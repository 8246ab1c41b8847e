export const auth = {
  welcome: 'Welcome back',
  signInHint: 'Sign in with your company account.',
  login: 'Login',
  password: 'Password',
  showPassword: 'Show password',
  hidePassword: 'Hide password',
  passwordHint: 'At least {{limit}} characters.',
  rememberMe: 'Remember me',
  signIn: 'Sign in',
  haveInvitation: 'I have an invitation code',
  activation: {
    title: 'Activate your account',
    description:
      'Enter the code from your admin and choose your own password. If you forgot your password, ask your admin for a new code.',
    code: 'Invitation code',
    password: 'New password',
    submit: 'Activate and sign in',
  },
  passwordChange: {
    title: 'Change password',
    description: 'Your other phones and browsers will be signed out.',
    currentPassword: 'Current password',
    newPassword: 'New password',
    submit: 'Save password',
    done: 'Password changed',
  },
} as const;
