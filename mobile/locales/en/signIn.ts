export const signIn = {
  headline: "From Thursday's game to Sunday's final.",
  tagline: 'Fill the pitch, run the tournament and follow every result live. Always free.',
  inviteHint: 'Sign in to join. New here? Your email is enough.',
  email: 'Your email',
  sendCode: 'Send me a code',
  sessionExpired: 'Sign in again to continue. What you typed is saved.',
  title: 'Sign in',
  checkEmail: 'Check your email',
  codeSent: 'We sent a 6-digit code to\n{{email}}.\nIt works for {{minutes}} minutes.',
  codeDigit: 'Code digit',
  continue: 'Continue',
  resend: 'Send a new code',
  resent: 'New code sent',
  codeIncomplete: 'Enter all 6 digits.',
};

export const signInErrors = {
  SIGN_IN_CODE_INCORRECT: "That code isn't right. Check the latest email.",
  SIGN_IN_CODE_EXPIRED: 'That code no longer works. Ask for a new one.',
  MAIL_UNAVAILABLE: "We couldn't send the email. Try again in a moment.",
};
