import { useTranslation } from 'react-i18next';
import { saveSiteContract } from '../../../../domain/admin/contracts';
import {
  Button,
  ErrorNotice,
  FormTextField,
  Section,
} from '../../../components/ui';
import { useCommand } from '../../../hooks/useCommand';
import { SiteIdentityFields } from '../sites/SiteIdentityFields';
import { useSiteForm } from '../sites/useSiteForm';
import { StepFrame } from './StepFrame';

const SUGGESTED_SITE_CODE = 'HQ1';

export function SiteStep({ onImport }: { onImport(): void }) {
  const { t } = useTranslation(['admin', 'common']);
  const { control, handleSubmit } = useSiteForm({
    name: t('setUp.site.suggestedName'),
    code: SUGGESTED_SITE_CODE,
  });
  const { mutate, isPending, isSuccess, error } = useCommand(saveSiteContract);
  const footer = (
    <>
      <ErrorNotice error={error} />
      <Button
        label={t('common:actions.continue')}
        busy={isPending || isSuccess}
        onPress={handleSubmit(site => mutate({ site }))}
      />
    </>
  );
  return (
    <StepFrame step="site" footer={footer} onImport={onImport}>
      <Section>
        <FormTextField
          control={control}
          name="letterhead.organisationName"
          label={t('fields.organisationName')}
          hint={t('setUp.site.organisationHint')}
          autoCapitalize="words"
        />
        <SiteIdentityFields control={control} />
      </Section>
    </StepFrame>
  );
}
