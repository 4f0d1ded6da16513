import { useTranslation } from 'react-i18next';
import type { User } from '../../../domain/organisation/User';
import { Avatar, Chip, Row, Section, Stack, Text } from '../../components/ui';

export function ProfileSection({ user }: { user: User }) {
  const { t } = useTranslation();
  return (
    <Section>
      <Row gap="smd">
        <Avatar name={user.displayName} />
        <Stack fill gap="xxs">
          <Text variant="title">{user.displayName}</Text>
          <Text variant="bodySmall" color="muted">
            {user.email}
          </Text>
        </Stack>
      </Row>
      <Row wrap>
        {[user.role, ...user.extraRoles].map(role => (
          <Chip key={role} tone="brand" label={t(`roles.${role}`)} />
        ))}
        {user.unitName !== null && (
          <Chip icon="sitemap-outline" label={user.unitName} />
        )}
      </Row>
    </Section>
  );
}
