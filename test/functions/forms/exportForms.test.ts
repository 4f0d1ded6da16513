import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';
import { buildPurchaseInput } from '../../../dev/forms/createFormsClient';
import { exportFormsContract } from '../../../domain/forms/contracts';
import { getOutcome } from '../../support/getOutcome';
import { setUpFormsBackend } from './setUpFormsBackend';

const { backend, users, forms, template } = await setUpFormsBackend();
const { employee, manager } = users;

describe('exportForms', () => {
  const input = {
    period: { startDate: '2021-06-30', endDate: '2021-06-30' },
    language: 'en',
  } as const;

  test('holds the period’s approved forms, with typed text kept as text', async () => {
    const purchaseInput = {
      ...buildPurchaseInput('19.90'),
      values: { reason: '=1+1' },
    };
    for (const time of [
      '2021-06-29T23:59:59Z',
      '2021-06-30T00:00:00Z',
      '2021-07-01T00:00:00Z',
    ]) {
      backend.clock.freezeTime(Date.parse(time));
      await forms.decideForm(
        manager,
        (await forms.submitForm(employee, template, purchaseInput)).id,
      );
    }
    backend.clock.reset();
    const { url } = await backend.call(
      users.legalProcessor,
      exportFormsContract,
      input,
    );
    const { data: rows } = Papa.parse(await (await fetch(url)).text(), {
      header: true,
      skipEmptyLines: true,
    });
    expect(rows).toMatchObject([
      {
        'Approved on': '2021-06-30',
        Requester: 'Emma Rossi',
        Total: '19.9',
        Currency: 'EUR',
        Reason: "'=1+1",
      },
    ]);
  });

  test('gives another unit nothing', async () => {
    expect(
      await getOutcome(
        backend.call(users.processor, exportFormsContract, input),
      ),
    ).toBe('forms.exportEmpty');
  });
});
