import { describe, expect, test } from 'vitest';
import { MAX_SUBJECT_LENGTH } from '../../../domain/mail/schemas';
import {
  NO_SUGGESTIONS,
  suggestFields,
} from '../../../domain/reading/fields/suggestFields';
import { layOutPlainText, type TextLine } from '../../../domain/reading/layout';

function suggestFromRows(...rows: string[]) {
  return suggestFields(layOutPlainText(rows.join('\n')));
}

function buildLine(
  text: string,
  left: number,
  centerY: number,
  height = 10,
): TextLine {
  return {
    text,
    left,
    right: left + (text.length * height) / 2,
    centerY,
    height,
  };
}

test('an empty page gives no suggestion', () => {
  expect(suggestFields([])).toEqual(NO_SUGGESTIONS);
});

test('reads the heading of a French letter', () => {
  expect(
    suggestFromRows(
      'Mairie de Valbonne',
      '1 rue Haute',
      'Valbonne, le 2 février 2026',
      'V/Réf. : 88-B du 12/01/2026',
      'N/Réf. : URB-2026-17',
      'Objet : Permis de construire',
      'Madame, Monsieur,',
    ),
  ).toEqual({
    subject: 'Permis de construire',
    letterDate: '2026-02-02',
    alternativeLetterDate: null,
    sender: 'Mairie de Valbonne',
    externalRef: 'URB-2026-17',
  });
});

test('separates fields that share a line', () => {
  expect(
    suggestFromRows('Your Ref: A-1 Our Ref: B-2 From: Ann Lee Subject: Audit'),
  ).toMatchObject({
    externalRef: 'B-2',
    sender: 'Ann Lee',
    subject: 'Audit',
  });
});

describe('subject', () => {
  test.each([
    'Subject: ',
    'SUBJECT ',
    'SUBJECI: ',
    'Sobject: ',
    '2. Subject: ',
    'Pages: 3 Re: ',
    'Re: ',
    'RE:',
    'Re. ',
    'Objet : ',
    'Title: ',
  ])('follows "%s"', label => {
    expect(suggestFromRows(`${label}Road works`).subject).toBe('Road works');
  });

  test.each([
    'Subject to contract',
    'Reply by Monday',
    'Re-open the file.',
    'subject of our call',
  ])('is not taken from "%s"', text => {
    expect(suggestFromRows('Dear Ann,', 'Thank you.', text).subject).toBeNull();
  });

  test('is found in the cell beside its label', () => {
    const lines = [
      buildLine('Subject:', 0, 50),
      buildLine('Road works', 120, 47),
    ];
    expect(suggestFields(lines).subject).toBe('Road works');
  });

  test('is found under its label', () => {
    expect(suggestFromRows('Subject', 'Road works').subject).toBe('Road works');
  });

  test('is not taken from the next field when its own is blank', () => {
    expect(suggestFromRows('Subject:', 'Pages: 3').subject).toBeNull();
  });

  test('continues on an aligned line', () => {
    const lines = [
      buildLine('Subject:', 0, 50),
      buildLine('Road works', 120, 50),
      buildLine('Second phase', 120, 62),
    ];
    expect(suggestFields(lines).subject).toBe('Road works Second phase');
  });

  test('stops at an aligned line that has its own label', () => {
    const lines = [
      buildLine('Subject:', 0, 50),
      buildLine('Road works', 120, 50),
      buildLine('Copy:', 0, 62),
      buildLine('Legal office', 120, 62),
    ];
    expect(suggestFields(lines).subject).toBe('Road works');
  });

  test('continues after a blank line when it is unfinished', () => {
    const lines = [
      buildLine('Subject:', 0, 50),
      buildLine('Road works and', 120, 50),
      buildLine('Diversions', 120, 72),
    ];
    expect(suggestFields(lines).subject).toBe('Road works and Diversions');
  });

  test('starts on an unlabelled line above its label', () => {
    const lines = [
      buildLine('Road works', 120, 38),
      buildLine('Subject:', 0, 50),
      buildLine('Second phase', 120, 50),
    ];
    expect(suggestFields(lines).subject).toBe('Road works Second phase');
  });

  test('leaves out the last line of the field above', () => {
    const lines = [
      buildLine('To:', 0, 26),
      buildLine('Ann Lee', 120, 26),
      buildLine('Legal office', 120, 38),
      buildLine('Subject:', 0, 50),
      buildLine('Road works', 120, 50),
    ];
    expect(suggestFields(lines).subject).toBe('Road works');
  });

  test('stops at a heading that starts further left', () => {
    const lines = [
      buildLine('Subject:', 0, 50),
      buildLine('Road works', 120, 50),
      buildLine('Background', 107, 64),
    ];
    expect(suggestFields(lines).subject).toBe('Road works');
  });

  test('stops at a related label that has no colon', () => {
    expect(
      suggestFromRows('Project title Road works,', 'Project leader Ann Lee')
        .subject,
    ).toBe('Road works,');
  });

  test('falls back to the title, not the letterhead', () => {
    const lines = [
      buildLine('NORTHWIND LTD', 0, 10, 20),
      buildLine('Winter opening hours', 100, 80, 16),
      buildLine(
        'Our offices will close at four from the first week of December.',
        0,
        120,
      ),
    ];
    expect(suggestFields(lines).subject).toBe('Winter opening hours');
  });

  test('fits its field', () => {
    expect(suggestFromRows(`Subject: ${'x'.repeat(500)}`).subject).toHaveLength(
      MAX_SUBJECT_LENGTH,
    );
  });
});

describe('letter date', () => {
  test.each([
    'Due date: 30 April 2026',
    'Your letter of 30 April 2026',
    'Subject: Meeting of 30 April 2026',
    'The works will start on 30 April 2026 and last a week.',
  ])('is not taken from "%s"', text => {
    expect(suggestFromRows(text).letterDate).toBeNull();
  });

  test('prefers the dateline to a fax timestamp', () => {
    expect(
      suggestFromRows('20/03/2026 09:41 P.01', '14 March 2026').letterDate,
    ).toBe('2026-03-14');
  });

  test('is separated from a reference that touches it', () => {
    expect(suggestFromRows('No. 40217733/14.03.2026')).toMatchObject({
      externalRef: '40217733',
      letterDate: '2026-03-14',
    });
  });
});

test('a date that is part of a reference stays in it', () => {
  expect(suggestFromRows('Ref: HR/2026/03/14').externalRef).toBe(
    'HR/2026/03/14',
  );
});

test('the recipient’s reference is not suggested', () => {
  expect(suggestFromRows('Your Ref: A-1').externalRef).toBeNull();
});

test('the address under the date is not the sender', () => {
  expect(
    suggestFromRows('14 March 2026', 'Northwind Ltd', 'Dear Sirs,').sender,
  ).toBeNull();
});
