import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { MailSource } from '../../../../domain/intake/MailSource';
import {
  routingRuleSchema,
  type RoutingRule,
} from '../../../../domain/intake/RoutingRule';
import { useMailOptions } from '../../../components/mail/useMailOptions';
import {
  Button,
  ErrorNotice,
  FormChoiceField,
  FormTextField,
  Sheet,
  useConfirmDiscard,
} from '../../../components/ui';
import { FormUnitField } from '../../organisation/UnitPicker';

interface RuleSheetProps {
  rule: RoutingRule;
  siteId: string;
  sources: MailSource[];
  busy: boolean;
  error: unknown;
  onSubmit(rule: RoutingRule): void;
  onClose(): void;
}

export function RuleSheet({
  rule,
  siteId,
  sources,
  busy,
  error,
  onSubmit,
  onClose,
}: RuleSheetProps) {
  const { t } = useTranslation(['intake', 'mail', 'common']);
  const { priorities } = useMailOptions();
  const confirmDiscard = useConfirmDiscard();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(routingRuleSchema),
    defaultValues: { ...rule, sourceId: rule.sourceId ?? '' },
  });
  const { name, senders, phrases } = formState.dirtyFields;
  const hasTypedText = name || senders || phrases;

  const requestClose = async () => {
    if (!hasTypedText || (await confirmDiscard())) {
      onClose();
    }
  };

  const footer = (
    <>
      <ErrorNotice error={error} />
      <Button
        label={t('common:actions.save')}
        busy={busy}
        onPress={handleSubmit(onSubmit)}
      />
    </>
  );

  return (
    <Sheet
      visible
      title={rule.name || t('rules.add')}
      footer={footer}
      onClose={requestClose}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('rules.fields.name')}
      />
      <FormTextField
        optional
        control={control}
        name="senders"
        autoCapitalize="none"
        autoCorrect={false}
        label={t('rules.fields.senders')}
        hint={t('rules.sendersHint')}
      />
      <FormTextField
        optional
        control={control}
        name="phrases"
        autoCapitalize="none"
        label={t('rules.fields.phrases')}
        hint={t('rules.phrasesHint')}
      />
      {(sources.length > 0 || rule.sourceId !== null) && (
        <FormChoiceField
          control={control}
          name="sourceId"
          label={t('rules.fields.source')}
          options={[
            { value: '', label: t('rules.anySource') },
            ...sources.map(source => ({
              value: source.id,
              label: source.name,
            })),
          ]}
        />
      )}
      <FormUnitField
        control={control}
        name="unitId"
        label={t('rules.fields.unit')}
        siteIds={[siteId]}
      />
      <FormChoiceField
        control={control}
        name="priority"
        label={t('mail:fields.priority')}
        options={priorities}
      />
    </Sheet>
  );
}
