import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { hasEverySite } from '../../../../domain/admin/adminScope';
import { saveUserContract } from '../../../../domain/admin/contracts';
import { getUserFields } from '../../../../domain/admin/editableFields';
import {
  userFieldsSchema,
  type UserFields,
} from '../../../../domain/admin/schemas';
import type { Unit } from '../../../../domain/organisation/Unit';
import { USERS, type User } from '../../../../domain/organisation/User';
import {
  Button,
  Columns,
  FormChoiceField,
  FormMultiChoiceField,
  FormSwitchRow,
  FormTextField,
  Section,
  useFormField,
} from '../../../components/ui';
import { useSession } from '../../../context/SessionContext';
import type { ScreenProps } from '../../../hooks/useAppNavigation';
import { useLiveDocument } from '../../../hooks/useLiveDocument';
import { UnitField } from '../../organisation/UnitPicker';
import { EditorFrame } from '../EditorFrame';
import { EditorLoader, type EditorProps } from '../EditorLoader';
import { useEditor } from '../useEditor';
import { DeactivationSheet } from './DeactivationSheet';
import { SitesField } from './SitesField';
import { usePersonFields } from './usePersonFields';

type UserControl = Control<
  z.input<typeof userFieldsSchema>,
  unknown,
  UserFields
>;

const NEW_USER_FIELDS: UserFields = {
  displayName: '',
  email: '',
  phone: null,
  role: 'employee',
  extraRoles: [],
  unitId: '',
  siteIds: [],
  active: true,
};

/** Choosing a unit adds its site, and takes back the site that an earlier choice added. */
function MembershipFields({ control }: { control: UserControl }) {
  const { t } = useTranslation('admin');
  const ownSiteIds = useSession().user.siteIds;
  const unitField = useFormField({ control, name: 'unitId' });
  const sitesField = useFormField({ control, name: 'siteIds' });
  const [addedSiteId, setAddedSiteId] = useState<string | null>(null);
  function selectUnit({ id, siteId }: Unit) {
    const siteIds = sitesField.value.filter(otherId => otherId !== addedSiteId);
    const isNewSite = !siteIds.includes(siteId);
    unitField.onChange(id);
    sitesField.onChange(isNewSite ? [siteId, ...siteIds] : siteIds);
    setAddedSiteId(isNewSite ? siteId : null);
  }
  return (
    <>
      <UnitField
        label={t('fields.unit')}
        siteIds={ownSiteIds}
        value={unitField.value || null}
        error={unitField.error}
        onChange={(_id, unit) => unit && selectUnit(unit)}
      />
      <SitesField
        value={sitesField.value}
        onChange={sitesField.onChange}
        error={sitesField.error}
      />
    </>
  );
}

function UserSections({ control }: { control: UserControl }) {
  const { t } = useTranslation('admin');
  const role = useWatch({ control, name: 'role' });
  const fields = usePersonFields(role);
  return (
    <>
      <Section title={t('users.profile')}>
        <FormTextField control={control} {...fields.displayName} />
        <Columns>
          <FormTextField control={control} {...fields.email} />
          <FormTextField
            optional
            control={control}
            name="phone"
            label={t('fields.phone')}
            hint={t('users.phoneHint')}
            inputMode="tel"
          />
        </Columns>
      </Section>
      <Section title={t('users.access')}>
        <FormChoiceField control={control} {...fields.role} />
        <FormMultiChoiceField
          optional
          control={control}
          name="extraRoles"
          label={t('fields.extraRoles')}
          options={fields.role.options.filter(
            ({ value }) => value !== role && value !== 'employee',
          )}
        />
        <MembershipFields control={control} />
      </Section>
    </>
  );
}

function UserEditor({ stored, onReload }: EditorProps<User>) {
  const { t } = useTranslation('admin');
  const admin = useSession().user;
  const [expectedFields] = useState(stored && getUserFields(stored));
  const [isDeactivating, setIsDeactivating] = useState(false);
  const form = useForm({
    resolver: zodResolver(userFieldsSchema),
    defaultValues: expectedFields ?? NEW_USER_FIELDS,
  });
  const editor = useEditor(form, {
    contract: saveUserContract,
    buildInput: user => ({ userId: stored?.id ?? null, user, expectedFields }),
    savedMessage: t('users.saved'),
    prefilledFields: stored ? [] : ['unitId', 'siteIds'],
  });
  const isLocked = stored !== null && !hasEverySite(admin, stored.siteIds);
  return (
    <EditorFrame
      title={stored?.displayName ?? t('users.new')}
      editor={editor}
      onReload={onReload}
      lockMessage={isLocked && t('users.locked')}
    >
      {expectedFields?.active === false && (
        <Section>
          <FormSwitchRow
            control={form.control}
            name="active"
            label={t('fields.active')}
            description={t('users.reactivateDescription')}
          />
        </Section>
      )}
      <UserSections control={form.control} />
      {stored?.active && !isLocked && (
        <Button
          variant="dangerOutline"
          icon="account-off-outline"
          label={t('deactivation.open')}
          onPress={() => setIsDeactivating(true)}
        />
      )}
      {stored && isDeactivating && (
        <DeactivationSheet
          user={stored}
          hasUnsavedInput={form.formState.isDirty}
          onClose={() => setIsDeactivating(false)}
          onDeactivated={editor.closeEditor}
        />
      )}
    </EditorFrame>
  );
}

export function UserEditorScreen({ route }: ScreenProps<'UserEditor'>) {
  const { t } = useTranslation('admin');
  const source = useLiveDocument(USERS, route.params?.userId ?? null);
  return (
    <EditorLoader
      title={t('users.profile')}
      source={source}
      renderEditor={props => <UserEditor {...props} />}
    />
  );
}
