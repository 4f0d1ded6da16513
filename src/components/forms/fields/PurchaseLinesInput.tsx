import { useFieldArray, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  createBlankLine,
  MAX_LINE_COUNT,
  type FormInput,
} from '../../../../domain/forms/FormInput';
import { IssueCollector } from '../../../../domain/forms/IssueCollector';
import { parsePurchase } from '../../../../domain/forms/purchase';
import { useLanguage } from '../../../i18n/useLanguage';
import { Button, Divider, Section, Stack } from '../../ui';
import { PurchaseTotal } from '../PurchaseSection';
import { FieldAnchor } from './FieldAnchor';
import { PurchaseLineInput } from './PurchaseLineInput';

interface PurchaseLinesInputProps {
  control: Control<FormInput>;
  currency: string;
}

function RunningTotal({ control, currency }: PurchaseLinesInputProps) {
  const language = useLanguage();
  const lines = useWatch({ control, name: 'lines' });
  return (
    <PurchaseTotal
      purchase={parsePurchase(
        lines,
        { language, currency },
        new IssueCollector(),
      )}
    />
  );
}

export function PurchaseLinesInput(props: PurchaseLinesInputProps) {
  const { t } = useTranslation('forms');
  const {
    fields: lines,
    append,
    remove,
  } = useFieldArray({ control: props.control, name: 'lines' });
  return (
    <Section title={t('purchase.lines')}>
      {lines.map(({ id }, index) => (
        <FieldAnchor key={id} path={`lines.${index}`}>
          <Stack gap="smd">
            <PurchaseLineInput
              {...props}
              index={index}
              onRemove={lines.length > 1 ? () => remove(index) : undefined}
            />
            <Divider />
          </Stack>
        </FieldAnchor>
      ))}
      {lines.length < MAX_LINE_COUNT && (
        <Button
          variant="outline"
          icon="plus"
          label={t('purchase.add')}
          onPress={() => append(createBlankLine())}
        />
      )}
      <RunningTotal {...props} />
    </Section>
  );
}
