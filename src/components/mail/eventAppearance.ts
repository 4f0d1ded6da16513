import type { EventAction } from '../../../domain/mail/RoutingEvent';
import type { TimelineEntry } from '../ui';

export const EVENT_APPEARANCES: Record<
  EventAction,
  Pick<TimelineEntry, 'icon' | 'tone'>
> = {
  register: { icon: 'book-edit-outline', tone: 'brand' },
  assign: { icon: 'account-arrow-right-outline', tone: 'info' },
  handOver: { icon: 'account-switch-outline', tone: 'info' },
  forwardToPerson: { icon: 'share-outline', tone: 'info' },
  forwardToUnit: { icon: 'sitemap-outline', tone: 'info' },
  sendBack: { icon: 'arrow-u-left-top', tone: 'warning' },
  reorganise: { icon: 'sitemap-outline', tone: 'info' },
  start: { icon: 'email-open-outline', tone: 'warning' },
  annotate: { icon: 'comment-text-outline' },
  copy: { icon: 'content-copy' },
  correct: { icon: 'pencil-outline' },
  view: { icon: 'eye-outline' },
  acknowledge: { icon: 'receipt-text-check-outline' },
  recall: { icon: 'undo-variant', tone: 'warning' },
  attachLetterPdf: { icon: 'printer-outline' },
  changeChannel: { icon: 'swap-horizontal' },
  cancelDispatch: { icon: 'cancel', tone: 'warning' },
  sendFailed: { icon: 'email-alert-outline', tone: 'danger' },
  sendUnknown: { icon: 'help', tone: 'warning' },
  bounce: { icon: 'email-remove-outline', tone: 'danger' },
  requestApproval: { icon: 'stamper', tone: 'review' },
  submitLetter: { icon: 'file-send-outline', tone: 'review' },
  sendWithoutApproval: { icon: 'check', tone: 'success' },
  approve: { icon: 'check', tone: 'success' },
  reject: { icon: 'close', tone: 'danger' },
  dispatch: { icon: 'send-outline', tone: 'success' },
  close: { icon: 'check-all', tone: 'success' },
  abandonReply: { icon: 'file-cancel-outline' },
  unlinkReply: { icon: 'link-variant-off' },
  archive: { icon: 'archive-outline' },
  reopen: { icon: 'restore', tone: 'warning' },
};
