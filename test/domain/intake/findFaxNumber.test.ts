import { expect, test } from 'vitest';
import { findFaxNumber } from '../../../domain/intake/findFaxNumber';

const MESSAGE = {
  headers: [],
  fromAddress: 'fax@gateway.example',
  subject: 'New fax',
  text: '',
};

test.each([
  [
    { headers: [{ key: 'x-fax-number', value: '+33 1 45 67 89 00' }] },
    '+33145678900',
  ],
  [{ subject: 'Fax received from +44 (0)1632 960871' }, '+441632960871'],
  [{ subject: 'Fax from "(202) 555-0143" - 3 page(s)' }, '2025550143'],
  [{ subject: 'Fax from 0145678900 12 pages' }, '0145678900'],
  [{ subject: 'Télécopie reçue du 01.45.67.89.00' }, '0145678900'],
  [{ text: 'To: 0199000000\nCaller ID: 0145678900' }, '0145678900'],
  [{ fromAddress: 'FAX=+33145678900@gateway.example' }, '+33145678900'],
  [{ fromAddress: '0145678900@fax.example' }, '0145678900'],
  [{ subject: 'Fax du 14.03.2026' }, null],
  [{ subject: 'Fax from 2026-03-14 10:22' }, null],
  [{ subject: 'Fax from unknown to 0199000000' }, null],
])('%j gives %s', (fields, expected) => {
  expect(findFaxNumber({ ...MESSAGE, ...fields })).toBe(expected);
});
