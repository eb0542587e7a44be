export const socialSignIn = {
  separator: 'or',
  apple: 'Continue with Apple',
  google: 'Continue with Google',
};

export const socialSignInErrors = {
  SOCIAL_PROVIDER_NOT_CONFIGURED: "This way of signing in isn't available. Use your email instead.",
  SOCIAL_PROVIDER_UNAVAILABLE: "That sign-in didn't go through. Try again, or use your email.",
  SOCIAL_CREDENTIAL_INVALID: "We couldn't confirm that sign-in. Try again, or use your email.",
  SOCIAL_EMAIL_UNVERIFIED: 'That account has no verified email. Sign in with an emailed code instead.',
};
