/** Required settings that have no default in the server. An entry point that starts a mailbox overrides `SMTP_URL`. */
export const ACCOUNT_SETTINGS = {
  SIGNING_SECRET: 'public-development-secret-never-use-in-production',
  SMTP_URL: 'smtp://127.0.0.1:2525',
  MAIL_FROM: 'EGX News <accounts@example.com>',
};
