import { addCalendarDays, toCalendarDate } from '../../domain/common/calendar';
import { deleteMailContract } from '../../domain/mail/contracts';
import { exportRegisterContract } from '../../domain/reports/contracts';
import { createMailClient } from '../backend/createMailClient';
import type { SampleContext } from './SampleContext';

const PERIOD_DAYS = 180;

/** Cancels one number, then exports the incoming register. */
export async function loadSample({
  backend,
  users,
  units,
}: SampleContext): Promise<void> {
  const mail = createMailClient(backend);
  const { mailId } = await mail.registerMail(users.clerk, units.planning.id);
  await backend.call(
    users.clerk,
    deleteMailContract,
    await mail.getTarget(mailId),
  );

  const toDate = toCalendarDate(new Date());
  await backend.call(users.clerk, exportRegisterContract, {
    request: {
      siteId: units.planning.siteId,
      direction: 'in',
      fromDate: addCalendarDays(toDate, -PERIOD_DAYS),
      toDate,
      language: 'en',
    },
  });
}
