import { useTranslation } from 'react-i18next';
import { Section } from '../../../components/ui';
import type { RegistrationForm } from '../../../hooks/useRegistrationForm';
import { CorrespondentSection } from './CorrespondentSection';
import { LetterSection } from './LetterSection';
import { MailTypeFields } from './MailTypeFields';
import { RoutingSection } from './RoutingSection';

interface RegistrationFieldsProps {
  form: RegistrationForm;
  /** Hides the direction and the units, which a correction can't change. */
  isCorrection?: boolean;
  /** Puts the direction and the channel last, because they are already known. */
  isPrefilled?: boolean;
}

/** The sections of Register Mail, without its files. Render them in a column with a gap. */
export function RegistrationFields({
  form,
  isCorrection = false,
  isPrefilled = false,
}: RegistrationFieldsProps) {
  const { t } = useTranslation('mail');
  const typeFields = <MailTypeFields form={form} isCorrection={isCorrection} />;
  return (
    <>
      <LetterSection form={form}>{!isPrefilled && typeFields}</LetterSection>
      <CorrespondentSection form={form} />
      <RoutingSection form={form} isCorrection={isCorrection} />
      {isPrefilled && (
        <Section title={t('register.typeSection')}>{typeFields}</Section>
      )}
    </>
  );
}
