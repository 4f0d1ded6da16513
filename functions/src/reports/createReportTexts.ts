import { TZDate } from '@date-fns/tz';
import { createFormatters } from '../../../domain/common/createFormatters';
import type { Language } from '../../../domain/common/Preferences';
import type {
  MailTermKey,
  MailTerms,
} from '../../../domain/mail/describeEvent';
import englishTerms from '../../../domain/mail/locales/en.json';
import frenchTerms from '../../../domain/mail/locales/fr.json';
import { createTranslator } from '../runtime/createTranslator';

function flattenTerms(terms: MailTerms): Record<MailTermKey, string> {
  return Object.fromEntries(
    Object.entries(terms).flatMap(([group, texts]) =>
      Object.entries(texts).map(([key, text]) => [`${group}.${key}`, text]),
    ),
  ) as Record<MailTermKey, string>;
}

const translateInto = createTranslator({
  en: {
    ...flattenTerms(englishTerms),
    page: 'Page {{pageNumber}}',
    exportedBy: 'Exported on {{time}} ({{timeZone}}) by {{name}}',
    reference: 'Reference',
    status: 'Status',
    'register.title.in': 'Register of incoming mail',
    'register.title.out': 'Register of outgoing mail',
    'register.title.internal': 'Register of internal mail',
    'register.fileName': 'Register',
    'register.period': '{{fromDate}} to {{toDate}}',
    'register.registeredDate': 'Registered',
    'register.registeredBy': 'Registered by',
    'register.sender': 'Sender',
    'register.recipient': 'Recipient',
    'register.remark': 'Remark',
    'register.restricted': 'Restricted mail',
    'register.transferred': 'Forwarded to another site',
    'register.cancelled': 'Cancelled',
    'register.cancelledBy': 'Cancelled on {{date}} by {{name}}',
    'register.end_one': 'End of the register: {{lineCount}} line',
    'register.end_other': 'End of the register: {{lineCount}} lines',
    'file.linkedMail': 'Linked mail',
    'file.details': 'Details',
    'file.message': 'Message',
    'file.files': 'Files',
    'file.onBehalfOf': '{{name}} on behalf of {{principal}}',
  },
  fr: {
    ...flattenTerms(frenchTerms),
    page: 'Page {{pageNumber}}',
    exportedBy: 'Exporté le {{time}} ({{timeZone}}) par {{name}}',
    reference: 'Référence',
    status: 'Statut',
    'register.title.in': 'Registre du courrier arrivée',
    'register.title.out': 'Registre du courrier départ',
    'register.title.internal': 'Registre du courrier interne',
    'register.fileName': 'Registre',
    'register.period': 'Du {{fromDate}} au {{toDate}}',
    'register.registeredDate': 'Enregistré le',
    'register.registeredBy': 'Enregistré par',
    'register.sender': 'Expéditeur',
    'register.recipient': 'Destinataire',
    'register.remark': 'Observation',
    'register.restricted': 'Courrier confidentiel',
    'register.transferred': 'Transmis à un autre site',
    'register.cancelled': 'Annulé',
    'register.cancelledBy': 'Annulé le {{date}} par {{name}}',
    'register.end_one': 'Fin du registre\u00a0: {{lineCount}} ligne',
    'register.end_other': 'Fin du registre\u00a0: {{lineCount}} lignes',
    'file.linkedMail': 'Courrier lié',
    'file.details': 'Détails',
    'file.message': 'Message',
    'file.files': 'Fichiers',
    'file.onBehalfOf': '{{name}} au nom de {{principal}}',
  },
});

export type ReportTextKey = Parameters<typeof translateInto>[1];

/** The words and formats of one export. Instants are shown in `timeZone`. */
export function createReportTexts(language: Language, timeZone: string) {
  const formatters = createFormatters(language);
  const translate = (
    key: ReportTextKey,
    params?: Record<string, string | number>,
  ) => translateInto(language, key, params);
  const formatDateTime = (instant: number) =>
    formatters.formatDateTime(new TZDate(instant, timeZone));
  return {
    ...formatters,
    language,
    timeZone,
    translate,
    formatDateTime,
    describeExport: (name: string, instant: number) =>
      translate('exportedBy', {
        name,
        timeZone,
        time: formatDateTime(instant),
      }),
  };
}

export type ReportTexts = ReturnType<typeof createReportTexts>;
