import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from './Icon';
import { Row, Stack } from './Stack';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export interface FieldProps {
  label: string;
  /** A translated sentence. It replaces `hint`. */
  error?: string;
  hint?: string;
  optional?: boolean;
}

export function FieldError({ message }: { message: string }) {
  useAnnouncement(message);
  return (
    <Row role="alert" aria-live="polite" gap="xs" align="flex-start">
      <Icon name="alert-circle-outline" color="danger" />
      <Stack fill>
        <Text variant="bodySmall" color="danger">
          {message}
        </Text>
      </Stack>
    </Row>
  );
}

/** The label above a control, and its error or hint below. */
export function Field({
  label,
  error,
  hint,
  optional = false,
  children,
}: FieldProps & { children: ReactNode }) {
  const { t } = useTranslation();
  return (
    <Stack gap="xs">
      <Text variant="label" color="secondary">
        {label}
        {optional && (
          <Text
            variant="caption"
            color="muted"
          >{`  ${t('field.optional')}`}</Text>
        )}
      </Text>
      {children}
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
}
