import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Contact } from '../../../domain/correspondents/Correspondent';
import { Avatar, Columns, LabelValue, Row, Section, Stack, Text } from '../ui';

interface ContactCardProps {
  contact: Contact;
  siteName?: string;
  children?: ReactNode;
}

export function ContactCard({ contact, siteName, children }: ContactCardProps) {
  const { t } = useTranslation('mail');
  const fields = [
    ['correspondentEmail', contact.correspondentEmail],
    ['correspondentAddress', contact.correspondentAddress],
    ['correspondentFax', contact.correspondentFax],
    ['site', siteName],
  ] as const;
  const filledFields = fields.filter(([, value]) => value);

  return (
    <Section>
      <Row gap="md">
        <Avatar large name={contact.correspondentName} />
        <Stack fill gap="xxs">
          <Text selectable role="heading" variant="title">
            {contact.correspondentName}
          </Text>
          {contact.correspondentOrg ? (
            <Text selectable color="secondary">
              {contact.correspondentOrg}
            </Text>
          ) : null}
        </Stack>
      </Row>
      {filledFields.length > 0 && (
        <Columns>
          {filledFields.map(([field, value]) => (
            <LabelValue
              key={field}
              label={t(`fields.${field}`)}
              value={value}
            />
          ))}
        </Columns>
      )}
      {children}
    </Section>
  );
}
