import {
  getDateInTimeZone,
  type CalendarDate,
} from '../../../../domain/common/calendar';
import { isRestricted } from '../../../../domain/mail/MailItem';
import type { ReportTexts } from '../createReportTexts';
import type { IssuedNumber } from './issuedNumbers';

export interface LineContent {
  /** Null for outgoing mail. */
  receivedDate: CalendarDate | null;
  sentDate: CalendarDate | null;
  letterDate: CalendarDate | null;
  channel: string;
  correspondentName: string;
  /** The organisation, or the sending unit of internal mail. */
  correspondentOrg: string | null;
  subject: string;
  externalRef: string | null;
  unitName: string;
  registrarName: string;
}

/** One number of the register, in the export's language. */
export interface RegisterLine {
  reference: string;
  registeredDate: CalendarDate;
  status: string;
  /** Null for a cancelled or masked line. `remark` then says which. */
  content: LineContent | null;
  remark: string | null;
}

/** Masks restricted mail, and mail that is now at a site outside `readableSiteIds`. */
export function buildRegisterLine(
  source: IssuedNumber,
  readableSiteIds: string[],
  { translate, formatDate, timeZone }: ReportTexts,
): RegisterLine {
  const number = {
    reference: source.reference,
    registeredDate: getDateInTimeZone(source.createdAt, timeZone),
    content: null,
  };
  if ('cancelledAt' in source) {
    return {
      ...number,
      status: translate('register.cancelled'),
      remark: translate('register.cancelledBy', {
        date: formatDate(getDateInTimeZone(source.cancelledAt, timeZone)),
        name: source.cancelledByName,
      }),
    };
  }
  if (!readableSiteIds.includes(source.siteId)) {
    return { ...number, status: '', remark: translate('register.transferred') };
  }
  const status = translate(`status.${source.status}`);
  if (isRestricted(source)) {
    return { ...number, status, remark: translate('register.restricted') };
  }
  return {
    ...number,
    status,
    remark: null,
    content: {
      receivedDate:
        source.direction === 'out'
          ? null
          : getDateInTimeZone(source.receivedAt, timeZone),
      sentDate: source.dispatch?.sentDate ?? null,
      letterDate: source.letterDate,
      channel: translate(`channel.${source.channel}`),
      correspondentName: source.correspondentName,
      correspondentOrg: source.correspondentOrg ?? source.sendingUnitName,
      subject: source.subject,
      externalRef: source.externalRef,
      unitName: source.ownerUnitName,
      registrarName: source.createdByName,
    },
  };
}
