import { useTranslation } from 'react-i18next';
import { ROLES, type Role } from '../../../../domain/organisation/User';

/** The props of the fields that the user editor and the set-up guide share. */
export function usePersonFields(role: Role) {
  const { t } = useTranslation(['admin', 'common']);
  return {
    displayName: {
      name: 'displayName',
      label: t('users.name'),
      autoCapitalize: 'words',
      autoCorrect: false,
    },
    email: {
      name: 'email',
      label: t('fields.email'),
      hint: t('users.emailHint'),
      inputMode: 'email',
      autoCapitalize: 'none',
      autoCorrect: false,
    },
    role: {
      name: 'role',
      label: t('fields.role'),
      hint: t(`roleDescriptions.${role}`),
      options: ROLES.map(value => ({
        value,
        label: t(`common:roles.${value}`),
      })),
    },
  } as const;
}
