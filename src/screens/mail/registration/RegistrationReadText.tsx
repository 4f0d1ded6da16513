import { useWatch } from 'react-hook-form';
import type { RegistrationForm } from '../../../hooks/useRegistrationForm';
import type { LocalFile } from '../../../services/LocalFile';
import { ReadText } from '../../reading/ReadText';

interface RegistrationReadTextProps {
  form: RegistrationForm;
  files: LocalFile[];
  onFilesChange: (files: LocalFile[]) => void;
}

/** Binds the suggestions of Read text to the registration form. */
export function RegistrationReadText({
  form: { control, setValue },
  ...fileProps
}: RegistrationReadTextProps) {
  const [subject, correspondentName, letterDate, externalRef] = useWatch({
    control,
    name: ['subject', 'correspondentName', 'letterDate', 'externalRef'],
  });
  return (
    <ReadText
      {...fileProps}
      values={{ subject, correspondentName, letterDate, externalRef }}
      onAccept={(field, value) =>
        setValue(field, value, { shouldDirty: true, shouldValidate: true })
      }
    />
  );
}
