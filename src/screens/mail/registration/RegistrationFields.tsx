import type { ReactNode } from 'react';
import type { RegistrationForm } from '../../../hooks/useRegistrationForm';
import { CorrespondentSection } from './CorrespondentSection';
import { LetterSection } from './LetterSection';
import { RoutingSection } from './RoutingSection';

interface RegistrationFieldsProps {
  form: RegistrationForm;
  /** Hides the direction and the units, which a correction can't change. */
  isCorrection?: boolean;
  /** Shown below the subject, such as a suggestion. */
  subjectAccessory?: ReactNode;
}

/** The sections of Register Mail, without its files. Render them in a column with a gap. */
export function RegistrationFields({
  form,
  isCorrection = false,
  subjectAccessory,
}: RegistrationFieldsProps) {
  return (
    <>
      <LetterSection
        form={form}
        isCorrection={isCorrection}
        subjectAccessory={subjectAccessory}
      />
      <CorrespondentSection form={form} />
      <RoutingSection form={form} isCorrection={isCorrection} />
    </>
  );
}
