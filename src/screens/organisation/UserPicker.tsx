import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { USERS, type User } from '../../../domain/organisation/User';
import { PickerField, PickerList, type FormBinding } from '../../components/ui';
import { useFirestore } from '../../context/FirebaseContext';
import { useUser } from '../../hooks/organisation/useUser';
import {
  readUserChoices,
  type UserCursor,
  type UserScope,
} from '../../repositories/organisation/userRepository';
import {
  useFilteredSource,
  useIdField,
  usePickerFieldProps,
  type EntityFieldProps,
  type EntityListProps,
  type FormBoundProps,
} from './pickerParts';

type UserFieldProps = EntityFieldProps<User> & UserScope;

/** Returns a function that gives a user's roles and unit on one line. */
export function useDescribeUser() {
  const { t } = useTranslation();
  return (user: User) => {
    const roleNames = [user.role, ...user.extraRoles].map(role =>
      t(`roles.${role}`),
    );
    return [roleNames.join(', '), user.unitName].filter(Boolean).join(' · ');
  };
}

function useUserListProps(
  scope: UserScope,
  isSelectable?: (user: User) => boolean,
) {
  const { t } = useTranslation('admin');
  const firestore = useFirestore();
  const describeUser = useDescribeUser();
  const source = useFilteredSource<User, UserCursor>(
    {
      queryKey: [USERS.name, scope],
      loadPage: (searchText, cursor) =>
        readUserChoices(firestore, scope, searchText, cursor),
      describeItem: user => ({
        id: user.id,
        title: user.displayName,
        subtitle: describeUser(user),
      }),
    },
    isSelectable,
  );
  return { source, emptyMessage: t('picker.noUsers') };
}

/** Active users. It fills its parent, such as a Sheet with `scroll={false}`. */
export function UserPickerList({
  siteId,
  preferredUnitId,
  isSelectable,
  ...props
}: EntityListProps<User> & UserScope) {
  const listProps = useUserListProps({ siteId, preferredUnitId }, isSelectable);
  return <PickerList {...listProps} {...props} />;
}

export function UserField({
  siteId,
  preferredUnitId,
  isSelectable,
  ...props
}: UserFieldProps) {
  const listProps = useUserListProps({ siteId, preferredUnitId }, isSelectable);
  const fieldProps = usePickerFieldProps(
    props,
    useUser(props.value),
    user => user.displayName,
  );
  return <PickerField {...listProps} {...fieldProps} />;
}

export function FormUserField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormBinding<Values, Output> & FormBoundProps<UserFieldProps>) {
  return <UserField {...useIdField({ control, name })} {...props} />;
}
