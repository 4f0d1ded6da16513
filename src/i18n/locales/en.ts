import mailTerms from '../../../domain/mail/locales/en.json';
import admin from './en/admin.json';
import approvals from './en/approvals.json';
import auth from './en/auth.json';
import common from './en/common.json';
import correspondents from './en/correspondents.json';
import files from './en/files.json';
import forms from './en/forms.json';
import intake from './en/intake.json';
import letters from './en/letters.json';
import mail from './en/mail.json';
import offline from './en/offline.json';
import reading from './en/reading.json';
import reports from './en/reports.json';
import scan from './en/scan.json';
import search from './en/search.json';
import shell from './en/shell.json';

export const en = {
  admin,
  approvals,
  auth,
  common,
  correspondents,
  files,
  forms,
  intake,
  letters,
  mail: { ...mailTerms, ...mail },
  offline,
  reading,
  reports,
  scan,
  search,
  shell,
};
