import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import type { CalendarDate } from '../../domain/common/calendar';
import { findDateError, getDefaultDueDate } from '../../domain/mail/deadlines';
import {
  registrationSchema,
  type Registration,
  type RegistrationInput,
} from '../../domain/mail/schemas';
import { useSession } from '../context/SessionContext';
import { useOrganisationSettings } from './organisation/useOrganisationSettings';
import { useSite } from './organisation/useSite';
import { useUnit } from './organisation/useUnit';

export interface RegistrationForm extends UseFormReturn<
  RegistrationInput,
  unknown,
  Registration
> {
  /** The time zone of the target unit's site. */
  timeZone: string;
  /** What the server sets when `dueDate` is null. Null until the site and settings have loaded. */
  defaultDueDate: CalendarDate | null;
  /** True once the user has changed a field. */
  hasInput: boolean;
}

/** A unit picker with one option fills itself, so these fields don't count as input. */
const SELF_FILLING_FIELDS = ['ownerUnitId', 'sendingUnitId'];

function createEmptyRegistration(): Required<RegistrationInput> {
  return {
    direction: 'in',
    channel: 'paper',
    subject: '',
    correspondentName: '',
    correspondentOrg: '',
    correspondentEmail: '',
    correspondentAddress: '',
    correspondentFax: '',
    externalRef: '',
    letterDate: null,
    receivedAt: Date.now(),
    dueDate: null,
    priority: 'normal',
    confidentiality: 'normal',
    ownerUnitId: '',
    sendingUnitId: null,
    linkedMailId: null,
    body: null,
    paperLabel: null,
  };
}

function createFormSchema(timeZone: string) {
  return registrationSchema.superRefine((registration, context) => {
    const error = findDateError(registration, timeZone, Date.now());
    if (error) {
      context.addIssue({
        code: 'custom',
        message: error.code,
        path: [String(error.params.field)],
      });
    }
  });
}

/** The state of RegistrationFields. When `initialValues` change, fields that the user has not edited follow them. */
export function useRegistrationForm(
  initialValues: Partial<RegistrationInput> = {},
): RegistrationForm {
  const { user } = useSession();
  const [emptyRegistration] = useState(createEmptyRegistration);
  // State, because the resolver needs the time zone, which in turn depends on a field of the form.
  const [timeZone, setTimeZone] = useState(
    () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
  );
  const form = useForm<RegistrationInput, unknown, Registration>({
    values: { ...emptyRegistration, ...initialValues },
    resetOptions: { keepDirtyValues: true },
    resolver: zodResolver(createFormSchema(timeZone)),
  });

  const [ownerUnitId, receivedAt, priority = 'normal'] = useWatch({
    control: form.control,
    name: ['ownerUnitId', 'receivedAt', 'priority'],
  });
  const unit = useUnit(ownerUnitId || null).data;
  const site = useSite(unit?.siteId ?? user.siteIds[0] ?? null).data;
  const settings = useOrganisationSettings().data;

  useEffect(() => {
    if (site) {
      setTimeZone(site.timeZone);
    }
  }, [site]);

  return {
    ...form,
    timeZone,
    defaultDueDate:
      site && settings
        ? getDefaultDueDate({ receivedAt, priority }, site, settings)
        : null,
    hasInput: Object.entries(form.formState.dirtyFields).some(
      ([field, isDirty]) => isDirty && !SELF_FILLING_FIELDS.includes(field),
    ),
  };
}
