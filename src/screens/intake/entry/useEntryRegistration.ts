import { useTranslation } from 'react-i18next';
import { registerIntakeEntryContract } from '../../../../domain/intake/contracts';
import type { IntakeEntry } from '../../../../domain/intake/IntakeEntry';
import { buildProposedRegistration } from '../../../../domain/intake/Proposal';
import { showToast, useConfirmDiscard } from '../../../components/ui';
import { useProposal } from '../../../hooks/intake/useProposal';
import { useCommand } from '../../../hooks/useCommand';
import { useRegistrationForm } from '../../../hooks/useRegistrationForm';
import { useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard';
import { useNextEntry } from './useNextEntry';

/** The filled-in form of an entry, and the ways to leave it for the next. */
export function useEntryRegistration(entry: IntakeEntry, isClosed: boolean) {
  const { t } = useTranslation('intake');
  const confirmDiscard = useConfirmDiscard();
  const proposal = useProposal(entry);
  const form = useRegistrationForm(
    buildProposedRegistration(entry, proposal.data ?? null),
  );
  const { allowLeaving } = useUnsavedChangesGuard(form.hasInput && !isClosed);
  const { hasNext, openNext } = useNextEntry(entry);

  function leaveEntry(): void {
    allowLeaving();
    openNext();
  }

  const command = useCommand(registerIntakeEntryContract, {
    onSuccess: ({ reference, ownerUnitName }) =>
      showToast(t('entry.registered', { reference, unitName: ownerUnitName })),
  });

  return {
    proposal,
    form,
    command,
    hasNext,
    leaveEntry,
    submitForm: form.handleSubmit(registration =>
      command.mutate(
        { entryId: entry.id, registration },
        { onSuccess: leaveEntry },
      ),
    ),
    async skipEntry() {
      if (!form.hasInput || (await confirmDiscard())) {
        leaveEntry();
      }
    },
  };
}
