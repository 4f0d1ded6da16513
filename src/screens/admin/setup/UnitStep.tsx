import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { nameSchema } from '../../../../domain/admin/schemas';
import {
  Button,
  ErrorNotice,
  FormSwitchRow,
  FormTextField,
  Section,
} from '../../../components/ui';
import { useSaveFirstUnit } from '../../../hooks/admin/useSetUpCommands';
import { StepFrame } from './StepFrame';

const OFFERED_ROLES = ['clerk', 'manager'] as const;

const unitStepSchema = z.object({
  name: nameSchema,
  hasRole: z.record(z.enum(OFFERED_ROLES), z.boolean()),
});

interface UnitStepProps {
  siteId: string;
  onSaved(): void;
  onImport(): void;
}

export function UnitStep({ siteId, onSaved, onImport }: UnitStepProps) {
  const { t } = useTranslation(['admin', 'common']);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(unitStepSchema),
    defaultValues: {
      name: t('setUp.unit.suggestedName'),
      hasRole: { clerk: true, manager: true },
    },
  });
  const { mutate, isPending, error } = useSaveFirstUnit();
  const saveUnit = handleSubmit(({ name, hasRole }) =>
    mutate(
      { name, siteId, extraRoles: OFFERED_ROLES.filter(role => hasRole[role]) },
      { onSuccess: onSaved },
    ),
  );
  const footer = (
    <>
      <ErrorNotice error={error} />
      <Button
        label={t('common:actions.continue')}
        busy={isPending}
        onPress={saveUnit}
      />
    </>
  );
  return (
    <StepFrame step="unit" footer={footer} onImport={onImport}>
      <Section>
        <FormTextField
          control={control}
          name="name"
          label={t('units.name')}
          autoCapitalize="words"
        />
        {OFFERED_ROLES.map(role => (
          <FormSwitchRow
            key={role}
            control={control}
            name={`hasRole.${role}`}
            label={t(`setUp.unit.${role}`)}
            description={t(`roleDescriptions.${role}`)}
          />
        ))}
      </Section>
    </StepFrame>
  );
}
