import { splitIntoChunks, sumBy } from '../../../domain/common/arrays';
import { addCalendarDays } from '../../../domain/common/calendar';
import { DomainError } from '../../../domain/common/DomainError';
import { MAX_DISJUNCTION_COUNT } from '../../../domain/common/queryLimits';
import { CSV_MIME } from '../../../domain/csv/writeCsv';
import { listFulfillingUnitIds } from '../../../domain/forms/access';
import { exportFormsContract } from '../../../domain/forms/contracts';
import type { DateRange } from '../../../domain/forms/FormInput';
import { SUBMITTED_FORMS } from '../../../domain/forms/FormRequest';
import { MAIL_ROLES } from '../../../domain/organisation/User';
import { countDocuments } from '../admin/createOrganisationDraft';
import { createDownloadLink, storeTemporaryFile } from '../files/storedFiles';
import { getCollection, listDocuments } from '../runtime/collections';
import { defineCallable } from '../runtime/Endpoint';
import { getStartOfDay } from '../runtime/getStartOfDay';
import type { CallContext } from '../runtime/Services';
import { buildFormsCsv } from './buildFormsCsv';

const MAX_EXPORTED_FORM_COUNT = 10_000;

async function listApprovedForms(
  { caller, firestore }: CallContext,
  period: DateRange,
  timeZone: string,
) {
  const queries = splitIntoChunks(
    listFulfillingUnitIds(caller),
    MAX_DISJUNCTION_COUNT,
  ).map(unitIds =>
    getCollection(firestore, SUBMITTED_FORMS)
      .where('fulfillingUnitId', 'in', unitIds)
      .orderBy('decidedAt', 'desc')
      .startAfter(getStartOfDay(addCalendarDays(period.endDate, 1), timeZone))
      .endAt(getStartOfDay(period.startDate, timeZone)),
  );
  const formCount = sumBy(
    await Promise.all(queries.map(countDocuments)),
    Number,
  );
  if (formCount === 0) {
    throw new DomainError('forms.exportEmpty');
  }
  if (formCount > MAX_EXPORTED_FORM_COUNT) {
    throw new DomainError('forms.exportTooLarge', {
      maxCount: MAX_EXPORTED_FORM_COUNT,
    });
  }
  const forms = (await Promise.all(queries.map(listDocuments))).flat();
  return forms.sort(
    (first, second) => Number(first.decidedAt) - Number(second.decidedAt),
  );
}

/** Dates are those at the site of the caller's unit. */
export const exportForms = defineCallable(
  exportFormsContract,
  { roles: MAIL_ROLES, profile: 'transfer' },
  async (context, { period, language }) => {
    const { caller, directory } = context;
    if (!caller.unitId) {
      throw new DomainError('forms.noUnit');
    }
    const { siteId } = await directory.getUnit(caller.unitId);
    const { timeZone } = await directory.getSite(siteId);
    const forms = await listApprovedForms(context, period, timeZone);
    const file = await storeTemporaryFile(context, {
      fileName: `FRM_${period.startDate}_${period.endDate}.csv`,
      mime: CSV_MIME,
      content: Buffer.from(buildFormsCsv(forms, language, timeZone)),
    });
    return createDownloadLink(context, file);
  },
);
