import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  buildReference,
  getReferenceSeries,
} from '../../../../domain/common/reference';
import { Columns, FormTextField } from '../../../components/ui';
import { useNow } from '../../../hooks/useNow';
import { TimeZoneField } from './TimeZoneField';
import type { SiteControl } from './useSiteForm';

const SITE_CODE_LENGTH = 3;

export function SiteIdentityFields({ control }: { control: SiteControl }) {
  const { t } = useTranslation('admin');
  const [typedCode, timeZone] = useWatch({
    control,
    name: ['code', 'timeZone'],
  });
  const code = typedCode.toUpperCase().padEnd(SITE_CODE_LENGTH, 'X');
  const { reference } = buildReference(
    getReferenceSeries('in', { code, timeZone }, useNow()),
    1,
  );
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('sites.name')}
        autoCapitalize="words"
      />
      <Columns>
        <FormTextField
          control={control}
          name="code"
          label={t('fields.code')}
          hint={t('sites.codeHint', { reference })}
          autoCapitalize="characters"
          autoCorrect={false}
          maxLength={SITE_CODE_LENGTH}
        />
        <TimeZoneField control={control} />
      </Columns>
    </>
  );
}
