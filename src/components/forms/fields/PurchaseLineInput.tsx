import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { FormInput } from '../../../../domain/forms/FormInput';
import { parseOrNull } from '../../../../domain/forms/IssueCollector';
import { parseAmountMinor } from '../../../../domain/forms/money';
import { MAX_NUMBER_TEXT_LENGTH } from '../../../../domain/forms/numbers';
import {
  getLineTotalMinor,
  isBlankLine,
  MAX_DESCRIPTION_LENGTH,
  parseQuantity,
} from '../../../../domain/forms/purchase';
import { useLanguage } from '../../../i18n/useLanguage';
import {
  Columns,
  IconButton,
  Row,
  Stack,
  Text,
  TextField,
  useConfirm,
} from '../../ui';
import { useFormText } from '../useFormText';
import { useTextBinding } from './useTextBinding';

const NUMBER_COLUMN_WIDTH = 120;

interface PurchaseLineInputProps {
  control: Control<FormInput>;
  index: number;
  currency: string;
  /** Absent for the only line. */
  onRemove?(): void;
}

export function PurchaseLineInput({
  control,
  index,
  currency,
  onRemove,
}: PurchaseLineInputProps) {
  const { t } = useTranslation(['forms', 'common']);
  const confirm = useConfirm();
  const format = { language: useLanguage(), currency };
  const { formatAmount, formatLinePrice } = useFormText();
  const description = useTextBinding(control, `lines.${index}.description`);
  const quantity = useTextBinding(control, `lines.${index}.quantity`);
  const unitPrice = useTextBinding(control, `lines.${index}.unitPrice`);
  const lineNumber = index + 1;

  const calculation = parseOrNull(() => {
    const price = {
      quantity: parseQuantity(quantity.value, format),
      unitPriceMinor: parseAmountMinor(unitPrice.value, format),
    };
    const totalMinor = getLineTotalMinor(price.quantity, price.unitPriceMinor);
    return `${formatLinePrice(price, currency)} = ${formatAmount(totalMinor, currency)}`;
  });

  const getNumberProps = (label: string) => ({
    label,
    'aria-label': t('purchase.fieldOfLine', { label, lineNumber }),
    keyboardType: 'decimal-pad' as const,
    maxLength: MAX_NUMBER_TEXT_LENGTH,
  });

  async function confirmRemoval(): Promise<void> {
    const isBlank = isBlankLine({
      description: description.value,
      quantity: quantity.value,
      unitPrice: unitPrice.value,
    });
    if (
      isBlank ||
      (await confirm({
        title: t('purchase.removeQuestion', { lineNumber }),
        confirmLabel: t('common:actions.remove'),
        destructive: true,
      }))
    ) {
      onRemove?.();
    }
  }

  return (
    <Stack gap="sm">
      <TextField
        label={t('purchase.description', { lineNumber })}
        maxLength={MAX_DESCRIPTION_LENGTH}
        {...description}
      />
      <Columns minColumnWidth={NUMBER_COLUMN_WIDTH}>
        <TextField
          selectTextOnFocus
          {...getNumberProps(t('purchase.quantity'))}
          {...quantity}
        />
        <TextField
          {...getNumberProps(t('purchase.unitPriceIn', { currency }))}
          {...unitPrice}
        />
      </Columns>
      {(calculation || onRemove) && (
        <Row>
          <Stack fill>
            <Text variant="bodySmall" color="secondary">
              {calculation}
            </Text>
          </Stack>
          {onRemove && (
            <IconButton
              icon="delete-outline"
              color="muted"
              label={t('purchase.remove', { lineNumber })}
              onPress={confirmRemoval}
            />
          )}
        </Row>
      )}
    </Stack>
  );
}
