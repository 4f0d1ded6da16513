import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { canManageAtSite } from '../../../../domain/admin/adminScope';
import { saveUnitContract } from '../../../../domain/admin/contracts';
import { getExpectedUnitFields } from '../../../../domain/admin/editableFields';
import {
  unitFieldsSchema,
  type UnitFields,
} from '../../../../domain/admin/schemas';
import { createApprovalStep } from '../../../../domain/approvals/ApprovalStep';
import { UNITS, type Unit } from '../../../../domain/organisation/Unit';
import {
  FormSwitchRow,
  FormTextField,
  Notice,
  Section,
  useFormField,
} from '../../../components/ui';
import { useSession } from '../../../context/SessionContext';
import type { ScreenProps } from '../../../hooks/useAppNavigation';
import { useLiveDocument } from '../../../hooks/useLiveDocument';
import { ApprovalStepsField } from '../../organisation/ApprovalStepsField';
import { FormSiteField } from '../../organisation/SitePicker';
import { FormUnitField } from '../../organisation/UnitPicker';
import { FormUserField } from '../../organisation/UserPicker';
import { EditorFrame } from '../EditorFrame';
import { EditorLoader, type EditorProps } from '../EditorLoader';
import { useEditor } from '../useEditor';
import { UnitActions } from './UnitActions';

type UnitControl = Control<
  z.input<typeof unitFieldsSchema>,
  unknown,
  UnitFields
>;
type Position = Pick<UnitFields, 'siteId' | 'parentUnitId'>;

function UnitSection({
  control,
  stored,
}: {
  control: UnitControl;
  stored: Unit | null;
}) {
  const { t } = useTranslation('admin');
  const { siteIds } = useSession().user;
  const siteId = useWatch({ control, name: 'siteId' });
  return (
    <Section title={t('fields.unit')}>
      <FormTextField
        control={control}
        name="name"
        label={t('units.name')}
        autoCapitalize="words"
      />
      <FormSiteField
        control={control}
        name="siteId"
        label={t('fields.site')}
        siteIds={siteIds}
      />
      {stored && siteId !== stored.siteId && (
        <Notice tone="warning" message={t('units.siteChangeWarning')} />
      )}
      <FormUnitField
        optional
        alwaysVisible
        control={control}
        name="parentUnitId"
        label={t('fields.parent')}
        placeholder={t('units.topLevel')}
        hint={t('units.parentHint')}
        siteIds={siteIds}
        isSelectable={unit => !stored || !unit.path.includes(stored.id)}
      />
      <FormUserField
        optional
        control={control}
        name="managerUserId"
        label={t('fields.manager')}
        hint={t('units.managerHint')}
        disabled={!siteId}
        siteId={siteId}
        preferredUnitId={stored?.id}
        isSelectable={user => canManageAtSite(user, siteId)}
      />
    </Section>
  );
}

function LettersSection({ control }: { control: UnitControl }) {
  const { t } = useTranslation('admin');
  const {
    value: steps = [],
    onChange,
    error,
  } = useFormField({ control, name: 'approvalSteps' });
  return (
    <Section title={t('units.letters')}>
      <FormSwitchRow
        control={control}
        name="canProcessorsSend"
        label={t('fields.canProcessorsSend')}
        description={t('units.sendDescription')}
      />
      <ApprovalStepsField
        value={steps.map(step => ({
          ...createApprovalStep(step.kind),
          ...step,
        }))}
        onChange={onChange}
        emptyMessage={t('units.defaultSteps')}
        showsErrors={Boolean(error)}
      />
    </Section>
  );
}

function UnitEditor({
  stored,
  onReload,
  position,
}: EditorProps<Unit> & { position: Position }) {
  const { t } = useTranslation('admin');
  const { siteIds } = useSession().user;
  const [expectedFields] = useState(stored && getExpectedUnitFields(stored));
  const form = useForm({
    resolver: zodResolver(unitFieldsSchema),
    defaultValues: expectedFields ?? {
      ...position,
      name: '',
      managerUserId: null,
      canProcessorsSend: false,
      approvalSteps: [],
    },
  });
  const editor = useEditor(form, {
    contract: saveUnitContract,
    buildInput: unit => ({ unitId: stored?.id ?? null, unit, expectedFields }),
    savedMessage: t('units.saved'),
    prefilledFields: stored ? [] : ['siteId'],
  });
  const isLocked = stored !== null && !siteIds.includes(stored.siteId);
  return (
    <EditorFrame
      title={stored?.name ?? t('units.new')}
      editor={editor}
      onReload={onReload}
      lockMessage={isLocked && t('units.locked')}
    >
      {expectedFields?.active === false && (
        <Notice tone="warning" message={t('units.retiredNotice')} />
      )}
      <UnitSection control={form.control} stored={stored} />
      <LettersSection control={form.control} />
      {stored && expectedFields?.active && !isLocked && (
        <UnitActions
          unit={stored}
          hasUnsavedInput={form.formState.isDirty}
          onRetired={editor.closeEditor}
        />
      )}
    </EditorFrame>
  );
}

export function UnitEditorScreen({ route }: ScreenProps<'UnitEditor'>) {
  const { t } = useTranslation('admin');
  const {
    unitId = null,
    parentUnitId = null,
    siteId = '',
  } = route.params ?? {};
  const source = useLiveDocument(UNITS, unitId);
  return (
    <EditorLoader
      title={t('fields.unit')}
      source={source}
      renderEditor={props => (
        <UnitEditor {...props} position={{ parentUnitId, siteId }} />
      )}
    />
  );
}
