import { z } from 'zod';
import { defineContract } from '../common/contract';
import {
  calendarDateSchema,
  commandIdSchema,
  idSchema,
} from '../common/schemas';

export const deputySchema = z
  .object({
    userId: idSchema,
    startDate: calendarDateSchema,
    endDate: calendarDateSchema,
  })
  .refine(({ startDate, endDate }) => startDate <= endDate, {
    path: ['endDate'],
    error: 'common.endBeforeStart',
  });

/** Names the caller's deputy, or removes them when `deputy` is null. */
export const setDeputyContract = defineContract<null>()(
  'setDeputy',
  z.object({ commandId: commandIdSchema, deputy: deputySchema.nullable() }),
);
