import { useRef } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { LetterTemplateFields } from '../../../../domain/letters/LetterTemplate';
import {
  MERGE_FIELDS,
  toPlaceholder,
  type MergeField,
} from '../../../../domain/letters/mergeFields';
import { Field, FilterPill, FormTextField, Row } from '../../../components/ui';

/** The template's text, with buttons that insert a merge field at the cursor. */
export function TemplateBodyField({
  control,
}: {
  control: Control<LetterTemplateFields>;
}) {
  const { t } = useTranslation('letters');
  const { field: body } = useController({ control, name: 'body' });
  const cursorIndexRef = useRef<number | null>(null);

  function insertField(field: MergeField): void {
    const cursorIndex = cursorIndexRef.current ?? body.value.length;
    const leadingText = body.value.slice(0, cursorIndex) + toPlaceholder(field);
    body.onChange(leadingText + body.value.slice(cursorIndex));
    cursorIndexRef.current = leadingText.length;
  }

  return (
    <>
      <FormTextField
        multiline
        minLineCount={8}
        control={control}
        name="body"
        label={t('fields.body')}
        onSelectionChange={event => {
          cursorIndexRef.current = event.nativeEvent.selection.end;
        }}
      />
      <Field
        label={t('templates.insertField')}
        hint={t('templates.insertFieldHint')}
      >
        <Row wrap gap="sm">
          {MERGE_FIELDS.map(field => (
            <FilterPill
              key={field}
              role="button"
              icon="plus"
              label={t(`mergeFields.${field}`)}
              onPress={() => insertField(field)}
            />
          ))}
        </Row>
      </Field>
    </>
  );
}
