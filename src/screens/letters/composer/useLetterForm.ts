import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type Resolver } from 'react-hook-form';
import { z } from 'zod';
import {
  getDateInTimeZone,
  toCalendarDate,
} from '../../../../domain/common/calendar';
import { createFormatters } from '../../../../domain/common/createFormatters';
import {
  letterFormSchema,
  mergeLetterForm,
  type LetterForm,
} from '../../../../domain/letters/LetterForm';
import type { LetterTemplate } from '../../../../domain/letters/LetterTemplate';
import {
  fillMergeFields,
  type MergeValues,
} from '../../../../domain/letters/mergeFields';
import { useSession } from '../../../context/SessionContext';
import { useSite } from '../../../hooks/organisation/useSite';
import { useUnit } from '../../../hooks/organisation/useUnit';
import { useNow } from '../../../hooks/useNow';
import type { LetterDraft } from '../../../repositories/LetterDraftRepository';
import type { ComposerSetup } from './useComposerSetup';

/** The composer's input, and what follows from it. */
export function useLetterForm({
  target,
  blankDraft,
  storedDraft,
}: ComposerSetup) {
  const { user } = useSession();
  const now = useNow();
  const initialDraft = storedDraft ?? blankDraft;
  const [files, setFiles] = useState(initialDraft.files);
  const [removedAttachmentIds, setRemovedAttachmentIds] = useState(
    initialDraft.removedAttachmentIds,
  );

  const resolver: Resolver<LetterForm> = zodResolver(
    z
      .custom<LetterForm>()
      .transform((form): z.input<typeof letterFormSchema> =>
        mergeLetterForm(form, getMergeValues(form)),
      )
      .pipe(letterFormSchema),
  );
  const { control, watch, setValue, handleSubmit } = useForm<LetterForm>({
    defaultValues: initialDraft.form,
    resolver,
  });

  // An existing item decides the unit and the confidentiality, also over an older draft.
  const item = target.kind === 'new' ? null : target.record.item;
  const { ownerUnitId, confidentiality } = item ?? watch();
  const draft: LetterDraft = {
    id: initialDraft.id,
    form: { ...watch(), ownerUnitId, confidentiality },
    files,
    removedAttachmentIds,
  };
  const unit = useUnit(ownerUnitId || null).data;
  const site = useSite(unit?.siteId ?? null).data;
  const today = site
    ? getDateInTimeZone(now, site.timeZone)
    : toCalendarDate(new Date(now));

  function getMergeValues(form: LetterForm): MergeValues {
    const { formatLongDate } = createFormatters(form.language);
    const original = target.kind === 'reply' ? item : null;
    return {
      recipient: form.correspondentName,
      organisation: form.correspondentOrg,
      theirReference: form.externalRef,
      theirSubject: original?.subject,
      theirDate: original?.letterDate && formatLongDate(original.letterDate),
      receivedDate:
        original &&
        formatLongDate(
          getDateInTimeZone(original.receivedAt, original.timeZone),
        ),
      today: formatLongDate(today),
      signatory: user.displayName,
      unit: unit?.name,
    };
  }

  /** Appends to the body, so that no typed text is lost. */
  function applyTemplate({ language, subject, body }: LetterTemplate): void {
    const values = getMergeValues({ ...draft.form, language });
    const paragraphs = [
      draft.form.body.trimEnd(),
      fillMergeFields(body, values),
    ];
    setValue('language', language);
    setValue('body', paragraphs.filter(Boolean).join('\n\n'));
    if (subject && ['', blankDraft.form.subject].includes(draft.form.subject)) {
      setValue('subject', fillMergeFields(subject, values));
    }
  }

  const storedAttachments =
    target.kind === 'revision' ? target.record.attachments : [];
  return {
    control,
    setValue,
    handleSubmit,
    draft,
    unit,
    site,
    today,
    setFiles,
    applyTemplate,
    mergedForm: mergeLetterForm(draft.form, getMergeValues(draft.form)),
    keptAttachments: storedAttachments.filter(
      ({ id, purpose }) =>
        purpose === 'document' && !removedAttachmentIds.includes(id),
    ),
    removeAttachment: (id: string) =>
      setRemovedAttachmentIds([...removedAttachmentIds, id]),
  };
}

export type LetterFormState = ReturnType<typeof useLetterForm>;
