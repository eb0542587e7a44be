export const socialSignIn = {
  separator: 'oppure',
  apple: 'Continua con Apple',
  google: 'Continua con Google',
};

export const socialSignInErrors = {
  SOCIAL_PROVIDER_NOT_CONFIGURED: 'Questo tipo di accesso non è disponibile. Usa la tua email.',
  SOCIAL_PROVIDER_UNAVAILABLE: "L'accesso non è riuscito. Riprova o usa la tua email.",
  SOCIAL_CREDENTIAL_INVALID: "Non abbiamo potuto confermare l'accesso. Riprova o usa la tua email.",
  SOCIAL_EMAIL_UNVERIFIED: "Quell'account non ha un'email verificata. Accedi con un codice via email.",
};
