import type { ReactNode } from 'react';
import { joinLines } from '../../../domain/common/text';
import type { Contact } from '../../../domain/correspondents/Correspondent';
import { Avatar, ListRow } from '../ui';

/** What tells two people of one name apart. */
export function describeContact(contact: Contact): string {
  return joinLines(
    contact.correspondentOrg,
    contact.correspondentEmail ??
      contact.correspondentAddress?.split('\n')[0] ??
      null,
  );
}

interface ContactRowProps {
  contact: Contact;
  trailing?: ReactNode;
  active?: boolean;
  onPress(): void;
}

export function ContactRow({
  contact,
  trailing = null,
  active,
  onPress,
}: ContactRowProps) {
  return (
    <ListRow
      title={contact.correspondentName}
      subtitle={describeContact(contact)}
      leading={<Avatar name={contact.correspondentName} />}
      trailing={trailing}
      active={active}
      onPress={onPress}
    />
  );
}
