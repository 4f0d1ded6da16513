import type { ReactNode } from 'react';
import { Stack } from './Stack';
import { Text } from './Text';

interface LabelValueProps {
  label: string;
  value?: string | null;
  children?: ReactNode;
}

/** Renders nothing if it has neither a value nor children. */
export function LabelValue({ label, value, children }: LabelValueProps) {
  if (!value && !children) {
    return null;
  }
  return (
    <Stack gap="xxs">
      <Text variant="caption" color="muted">
        {label}
      </Text>
      {value ? <Text selectable>{value}</Text> : null}
      {children}
    </Stack>
  );
}
