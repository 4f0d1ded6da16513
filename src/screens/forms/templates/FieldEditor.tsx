import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  FIELD_TYPES,
  MAX_LABEL_LENGTH,
  type FieldType,
} from '../../../../domain/forms/FormTemplate';
import type { TemplateForm } from '../../../../domain/forms/TemplateForm';
import { SIGNED_KEYBOARD_TYPE } from '../../../components/forms/fields/NumberInput';
import { useTextBinding } from '../../../components/forms/fields/useTextBinding';
import { FIELD_TYPE_ICONS } from '../../../components/forms/formAppearance';
import {
  Button,
  Columns,
  FormSelectField,
  FormSwitchRow,
  Icon,
  IconButton,
  ListRow,
  Row,
  Stack,
  TextField,
  useConfirm,
} from '../../../components/ui';
import { createThemedStyles } from '../../../theme/createThemedStyles';

const BOUND_COLUMN_WIDTH = 140;

interface FieldPosition {
  control: Control<TemplateForm>;
  index: number;
}

interface FieldEditorProps extends FieldPosition {
  isLast: boolean;
  isOpen: boolean;
  onToggle(): void;
  onMove(offset: -1 | 1): void;
  onRemove(): void;
}

function FieldSettings({
  control,
  index,
  type,
}: FieldPosition & { type: FieldType }) {
  const { t } = useTranslation('forms');
  const label = useTextBinding(control, `fields.${index}.label`);
  const options = useTextBinding(control, `fields.${index}.options`);
  const min = useTextBinding(control, `fields.${index}.min`);
  const max = useTextBinding(control, `fields.${index}.max`);
  return (
    <>
      <Columns>
        <TextField
          label={t('templates.label')}
          maxLength={MAX_LABEL_LENGTH}
          autoFocus={!label.value}
          {...label}
        />
        <FormSelectField
          control={control}
          name={`fields.${index}.type`}
          label={t('templates.type')}
          options={FIELD_TYPES.map(value => ({
            value,
            label: t(`fieldTypes.${value}`),
          }))}
        />
      </Columns>
      {type === 'choice' && (
        <TextField
          multiline
          minLineCount={5}
          label={t('templates.options')}
          hint={t('templates.optionsHint')}
          {...options}
        />
      )}
      {type === 'number' && (
        <Columns minColumnWidth={BOUND_COLUMN_WIDTH}>
          <TextField
            optional
            label={t('templates.min')}
            keyboardType={SIGNED_KEYBOARD_TYPE}
            {...min}
          />
          <TextField
            optional
            label={t('templates.max')}
            keyboardType={SIGNED_KEYBOARD_TYPE}
            {...max}
          />
        </Columns>
      )}
      <FormSwitchRow
        control={control}
        name={`fields.${index}.required`}
        label={t('templates.required')}
      />
    </>
  );
}

/** One row of a template's field list, which opens to show the field's settings. */
export function FieldEditor({
  control,
  index,
  isLast,
  isOpen,
  onToggle,
  onMove,
  onRemove,
}: FieldEditorProps) {
  const { t } = useTranslation(['forms', 'common']);
  const styles = useStyles();
  const confirm = useConfirm();
  const [typedLabel, type, required] = useWatch({
    control,
    name: [
      `fields.${index}.label`,
      `fields.${index}.type`,
      `fields.${index}.required`,
    ],
  });
  const label = typedLabel || t('templates.untitledField');

  async function confirmRemoval(): Promise<void> {
    if (
      await confirm({
        title: t('templates.removeQuestion', { label }),
        message: t('templates.removeMessage'),
        confirmLabel: t('common:actions.remove'),
        destructive: true,
      })
    ) {
      onRemove();
    }
  }

  return (
    <>
      <Row gap="xxs" style={styles.header}>
        <Stack fill>
          <ListRow
            icon={FIELD_TYPE_ICONS[type]}
            title={label}
            subtitle={`${t(`fieldTypes.${type}`)} · ${t(required ? 'templates.required' : 'common:field.optional')}`}
            trailing={
              <Icon
                name={isOpen ? 'chevron-up' : 'pencil-outline'}
                color="muted"
              />
            }
            onPress={onToggle}
          />
        </Stack>
        <IconButton
          icon="arrow-up"
          label={t('templates.moveUp', { label })}
          disabled={index === 0}
          onPress={() => onMove(-1)}
        />
        <IconButton
          icon="arrow-down"
          label={t('templates.moveDown', { label })}
          disabled={isLast}
          onPress={() => onMove(1)}
        />
      </Row>
      {isOpen && (
        <Stack style={styles.settings}>
          <FieldSettings control={control} index={index} type={type} />
          <Button
            variant="dangerText"
            icon="delete-outline"
            label={t('templates.removeField')}
            onPress={confirmRemoval}
          />
        </Stack>
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  header: { paddingEnd: spacing.xs },
  settings: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
}));
