import mailTerms from '../../../domain/mail/locales/fr.json';
import admin from './fr/admin.json';
import approvals from './fr/approvals.json';
import auth from './fr/auth.json';
import common from './fr/common.json';
import correspondents from './fr/correspondents.json';
import files from './fr/files.json';
import forms from './fr/forms.json';
import intake from './fr/intake.json';
import letters from './fr/letters.json';
import mail from './fr/mail.json';
import offline from './fr/offline.json';
import reading from './fr/reading.json';
import reports from './fr/reports.json';
import scan from './fr/scan.json';
import search from './fr/search.json';
import shell from './fr/shell.json';

export const fr = {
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
