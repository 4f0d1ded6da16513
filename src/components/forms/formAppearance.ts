import type { FormStatus } from '../../../domain/forms/FormRequest';
import type { FieldType, FormKind } from '../../../domain/forms/FormTemplate';
import type { Tone } from '../../theme/theme';
import type { IconName } from '../ui';

export const KIND_ICONS: Record<FormKind, IconName> = {
  leave: 'calendar-account-outline',
  purchase: 'cart-outline',
  mission: 'briefcase-outline',
  other: 'clipboard-text-outline',
};

export const FIELD_TYPE_ICONS: Record<FieldType, IconName> = {
  text: 'format-text',
  number: 'numeric',
  date: 'calendar-blank-outline',
  daterange: 'calendar-range-outline',
  choice: 'radiobox-marked',
  attachment: 'paperclip',
};

export const STATUS_TONES: Record<FormStatus, Tone> = {
  draft: 'warning',
  submitted: 'review',
  approved: 'success',
  rejected: 'danger',
  withdrawn: 'neutral',
};
