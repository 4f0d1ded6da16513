import { useEffect, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import type { FormInput } from '../../../domain/forms/FormInput';
import { showToast } from '../../components/ui';
import { useErrorText } from '../../i18n/useErrorText';
import { useDebouncedSave } from '../useDebouncedSave';
import type { DraftSource } from './useDraftSource';

const DEBOUNCE_MS = 1_000;

/** Calls `writeDraft` after each pause in typing, when the app leaves the foreground, and when the editor closes. */
export function useDraftAutosave(
  form: UseFormReturn<FormInput>,
  origin: DraftSource['origin'],
  writeDraft: () => Promise<void>,
) {
  const { describeError } = useErrorText();
  const [status, setStatus] = useState<'new' | 'saved' | 'failed'>(
    origin === 'stored' ? 'saved' : 'new',
  );

  /** Resolves to whether the draft is safe on the device. */
  async function saveDraft(): Promise<boolean> {
    scheduleSave.cancel();
    try {
      await writeDraft();
      setStatus('saved');
      return true;
    } catch (error) {
      setStatus('failed');
      showToast(describeError(error), 'danger');
      return false;
    }
  }
  const scheduleSave = useDebouncedSave(saveDraft, DEBOUNCE_MS);

  useEffect(() => {
    if (origin === 'copy') {
      scheduleSave();
    }
    let lastJson = JSON.stringify(form.getValues());
    return form.subscribe({
      formState: { values: true },
      callback({ values }) {
        const json = JSON.stringify(values);
        if (json !== lastJson) {
          lastJson = json;
          scheduleSave();
        }
      },
    });
  }, [form, origin, scheduleSave]);

  return { status, saveDraft, cancelSave: scheduleSave.cancel };
}
