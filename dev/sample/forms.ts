import { randomUUID } from 'node:crypto';
import { nextMonday } from 'date-fns/nextMonday';
import { addCalendarDays, toCalendarDate } from '../../domain/common/calendar';
import type { TemplateDefinitionInput } from '../../domain/forms/FormTemplate';
import type { Unit } from '../../domain/organisation/Unit';
import type { User } from '../../domain/organisation/User';
import { buildLeaveInput, createFormsClient } from '../forms/createFormsClient';
import { drawQuote } from '../forms/drawQuote';
import {
  buildDefinition,
  buildField,
  LEAVE_DEFINITION,
  MISSION_DEFINITION,
  PURCHASE_DEFINITION,
} from '../forms/templateDefinitions';
import type { SampleContext } from './SampleContext';

const TRAINING_DEFINITION = buildDefinition('Training request', [
  buildField('course', 'Course', 'text'),
  buildField('date', 'Start date', 'date'),
  buildField('fee', 'Fee in pounds', 'number', { min: 0, max: 5_000 }),
  buildField('programme', 'Programme', 'attachment', { required: false }),
]);

/** `dayOffset` counts from next Monday. */
function getDate(dayOffset: number): string {
  return addCalendarDays(toCalendarDate(nextMonday(new Date())), dayOffset);
}

function addTemplate(
  { backend, users }: SampleContext,
  definition: TemplateDefinitionInput,
  fulfillingUnit: Unit,
) {
  return createFormsClient(backend).saveTemplate(users.admin, {
    ...definition,
    currency: 'GBP',
    fulfillingUnitId: fulfillingUnit.id,
  });
}

async function loadLeave(context: SampleContext): Promise<void> {
  const { backend, users, units, setDaysAgo } = context;
  const forms = createFormsClient(backend);
  const template = await addTemplate(
    context,
    LEAVE_DEFINITION,
    units.humanResources,
  );
  const requestLeave = async (
    requester: User,
    startOffset: number,
    endOffset: number,
  ) =>
    (
      await forms.submitForm(
        requester,
        template,
        buildLeaveInput(getDate(startOffset), getDate(endOffset)),
      )
    ).id;

  setDaysAgo(6.2);
  await forms.decideForm(
    users.manager,
    await requestLeave(users.employee, 3, 4),
  );
  await forms.decideForm(
    users.manager,
    await requestLeave(users.processor, 23, 29),
  );
  await forms.decideForm(
    users.director,
    await requestLeave(users.manager, 42, 46),
    { comment: 'Enjoy the break.' },
  );
  setDaysAgo(0.1);
  await requestLeave(users.employee, 21, 25);
  await forms.putDraft(
    users.processor,
    template,
    buildLeaveInput(getDate(29), getDate(32)),
  );
}

async function loadPurchases(context: SampleContext): Promise<void> {
  const { backend, users, units, setDaysAgo } = context;
  const forms = createFormsClient(backend);
  const template = await addTemplate(
    context,
    PURCHASE_DEFINITION,
    units.finance,
  );

  setDaysAgo(5.1);
  const printer = await forms.submitForm(users.employee, template, {
    values: { reason: 'To print site plans in the office.' },
    lines: [
      { description: 'A3 colour printer', quantity: '1', unitPrice: '459' },
    ],
  });
  await forms.decideForm(users.manager, printer.id, {
    outcome: 'rejected',
    comment: 'Highways has a plotter that we can share. Ask Callum for access.',
  });
  const boots = await forms.submitForm(users.highwaysProcessor, template, {
    values: { reason: 'Winter inspections.', supplier: 'Aldwick Workwear' },
    lines: [{ description: 'Safety boots', quantity: '4', unitPrice: '62.90' }],
  });
  await forms.decideForm(users.manager, boots.id);
  await forms.putDraft(users.processor, template, {
    lines: [
      { description: 'Site notice boards', quantity: '12', unitPrice: '18.75' },
    ],
  });

  setDaysAgo(2.2);
  const fileKey = randomUUID();
  const { id } = await forms.putDraft(users.employee, template, {
    values: {
      reason:
        'Site visits are still recorded on paper and typed up afterwards.',
      supplier: 'Meridian Survey Supplies',
      quotes: [fileKey],
    },
    lines: [
      { description: 'Rugged tablet', quantity: '2', unitPrice: '689' },
      {
        description: 'Laser distance meter',
        quantity: '3',
        unitPrice: '124.50',
      },
    ],
  });
  await forms.attachFile(users.employee, id, fileKey, await drawQuote());
  await forms.submitDraft(users.employee, template, id);
  setDaysAgo(1.1);
  await forms.decideForm(users.manager, id, {
    comment: 'Within this year’s equipment budget.',
  });
}

async function loadMission(context: SampleContext): Promise<void> {
  const { backend, users, units, setDaysAgo } = context;
  const forms = createFormsClient(backend);
  const template = await addTemplate(
    context,
    MISSION_DEFINITION,
    units.finance,
  );
  setDaysAgo(4.2);
  const { id } = await forms.submitForm(users.employee, template, {
    values: {
      destination: 'Bristol',
      period: { startDate: getDate(8), endDate: getDate(9) },
      transport: 'Train',
      purpose:
        'To represent the council at the regional flood resilience conference.',
    },
  });
  setDaysAgo(3.15);
  await forms.decideForm(users.manager, id);
}

export async function loadSample(context: SampleContext): Promise<void> {
  const { backend, users, units, setDaysAgo } = context;
  await loadLeave(context);
  await loadPurchases(context);
  await loadMission(context);
  const training = await addTemplate(
    context,
    TRAINING_DEFINITION,
    units.humanResources,
  );
  setDaysAgo(3.5);
  await createFormsClient(backend).putDraft(users.employee, training, {
    values: { course: 'Mapping with QGIS', fee: '1,250' },
  });
}
