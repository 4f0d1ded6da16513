import type { FieldValues, UseFormReturn } from 'react-hook-form';
import type { Contract } from '../../../domain/common/contract';
import { showToast } from '../../components/ui';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCommand, type CommandInput } from '../../hooks/useCommand';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { useFieldErrors } from './useFieldErrors';

export interface Editor {
  saveForm(): void;
  /** Leaves the screen without asking, and shows `message`. */
  closeEditor(message: string): void;
  isSaving: boolean;
  hasInvalidFields: boolean;
  error: Error | null;
}

interface EditorOptions<Output, C extends Contract> {
  contract: C;
  buildInput(values: Output): CommandInput<C>;
  savedMessage: string;
  /** Fields that a picker may fill by itself. They alone don't count as unsaved input. */
  prefilledFields?: string[];
}

/** Connects a form to the command that saves it, and guards its unsaved input. */
export function useEditor<
  Values extends FieldValues,
  Output,
  C extends Contract,
>(
  form: UseFormReturn<Values, unknown, Output>,
  {
    contract,
    buildInput,
    savedMessage,
    prefilledFields = [],
  }: EditorOptions<Output, C>,
): Editor {
  const navigation = useAppNavigation();
  const { isDirty, dirtyFields, errors } = form.formState;
  const { allowLeaving } = useUnsavedChangesGuard(
    isDirty &&
      Object.keys(dirtyFields).some(field => !prefilledFields.includes(field)),
  );
  function closeEditor(message: string) {
    showToast(message);
    allowLeaving();
    navigation.goBack();
  }
  const { mutate, isPending, error } = useCommand(contract);
  return {
    saveForm: form.handleSubmit(values =>
      mutate(buildInput(values), {
        onSuccess: () => closeEditor(savedMessage),
      }),
    ),
    closeEditor,
    isSaving: isPending,
    hasInvalidFields: Object.keys(errors).length > 0,
    error: useFieldErrors(form, error),
  };
}
