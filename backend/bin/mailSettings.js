import {DEFAULT_DAILY_MAIL_CAP} from '../../contract/limits.js';

export const MAIL_HELP = `
Environment:
  SMTP_URL        smtp:// or smtps://user:password@host:port; without it notes are refused
  MAIL_FROM       the sender of notes, such as "Oak Stables <notes@example.com>"
  PUBLIC_URL      the relay's public address, for links to large media
  MAIL_DAILY_CAP  e-mails a stable in 24 hours (default: ${DEFAULT_DAILY_MAIL_CAP})`;

const requireSetting = (name, pattern, form) => {
  if (!pattern.test(process.env[name] ?? '')) {
    throw new Error(`To send mail, set ${name} to ${form}.`);
  }
  return process.env[name];
};

export const readMailSettings = () =>
  process.env.SMTP_URL
    ? {
        smtpUrl: requireSetting(
          'SMTP_URL',
          /^smtps?:\/\/./,
          'an smtp:// or smtps:// address',
        ),
        from: requireSetting('MAIL_FROM', /.@./, 'the sender’s e-mail address'),
        publicUrl: requireSetting(
          'PUBLIC_URL',
          /^https?:\/\/./,
          'the relay’s https:// address',
        ).replace(/\/+$/, ''),
        dailyCap: process.env.MAIL_DAILY_CAP
          ? Number(requireSetting('MAIL_DAILY_CAP', /^\d+$/, 'a whole number'))
          : undefined,
      }
    : undefined;
