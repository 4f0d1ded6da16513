import { Fragment, useState } from 'react';
import { useFieldArray, useFormState, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import {
  FIELD_TYPES,
  MAX_FIELD_COUNT,
  type FieldType,
} from '../../../../domain/forms/FormTemplate';
import type { TemplateForm } from '../../../../domain/forms/TemplateForm';
import { FIELD_TYPE_ICONS } from '../../../components/forms/formAppearance';
import {
  ActionSheet,
  Divider,
  FieldError,
  ListRow,
  Section,
  Stack,
} from '../../../components/ui';
import { FieldEditor } from './FieldEditor';

export function FieldListSection({
  control,
}: {
  control: Control<TemplateForm>;
}) {
  const { t } = useTranslation('forms');
  const { fields, append, remove, move } = useFieldArray({
    control,
    name: 'fields',
  });
  const { errors, submitCount } = useFormState({ control, name: 'fields' });
  const [openKeys, setOpenKeys] = useState<string[]>([]);
  const [isChoosingType, setIsChoosingType] = useState(false);
  const listError = errors.fields?.root?.message ?? errors.fields?.message;

  // Each attempt to save opens the fields that have an error.
  const [lastSubmitCount, setLastSubmitCount] = useState(submitCount);
  if (submitCount !== lastSubmitCount) {
    setLastSubmitCount(submitCount);
    setOpenKeys(
      fields.filter((_, index) => errors.fields?.[index]).map(({ key }) => key),
    );
  }

  function addField(type: FieldType): void {
    // A key is never reused, so that an older draft's value can't appear in another field.
    const key = `field_${createUuid().slice(0, 8)}`;
    append(
      { key, type, label: '', required: false, options: '', min: '', max: '' },
      { shouldFocus: false },
    );
    setOpenKeys([key]);
  }

  return (
    <Stack gap="xs">
      <Section flush title={t('templates.fields')}>
        {fields.map(({ id, key }, index) => (
          <Fragment key={id}>
            <FieldEditor
              control={control}
              index={index}
              isLast={index === fields.length - 1}
              isOpen={openKeys.includes(key)}
              onToggle={() => setOpenKeys(openKeys.includes(key) ? [] : [key])}
              onMove={offset => move(index, index + offset)}
              onRemove={() => remove(index)}
            />
            <Divider />
          </Fragment>
        ))}
        <ListRow
          icon="plus"
          title={t('templates.addField')}
          disabled={fields.length >= MAX_FIELD_COUNT}
          onPress={() => setIsChoosingType(true)}
        />
      </Section>
      {listError && <FieldError message={listError} />}
      <ActionSheet
        visible={isChoosingType}
        title={t('templates.addField')}
        actions={FIELD_TYPES.map(type => ({
          icon: FIELD_TYPE_ICONS[type],
          label: t(`fieldTypes.${type}`),
          onPress: () => addField(type),
        }))}
        onClose={() => setIsChoosingType(false)}
      />
    </Stack>
  );
}
