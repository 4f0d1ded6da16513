import type {
  Channel,
  Direction,
  DispatchState,
  MailStatus,
} from '../../../domain/mail/MailItem';
import type { Tone } from '../../theme/theme';
import type { IconName } from '../ui';

export const DIRECTION_ICONS: Record<Direction, IconName> = {
  in: 'tray-arrow-down',
  out: 'tray-arrow-up',
  internal: 'swap-horizontal',
};

export const CHANNEL_ICONS: Record<Channel, IconName> = {
  paper: 'file-document-outline',
  fax: 'fax',
  email: 'at',
  hand: 'hand-extended-outline',
};

export const STATUS_TONES: Record<MailStatus, Tone> = {
  registered: 'neutral',
  assigned: 'info',
  in_progress: 'warning',
  awaiting_approval: 'review',
  dispatched: 'success',
  closed: 'success',
  archived: 'neutral',
};

export const DISPATCH_TONES: Record<DispatchState, Tone> = {
  ready: 'info',
  sending: 'info',
  failed: 'danger',
  unknown: 'warning',
  sent: 'success',
};
