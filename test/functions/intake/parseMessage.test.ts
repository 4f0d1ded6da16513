import { describe, expect, test } from 'vitest';
import {
  isAutoReply,
  readDeliveryReport,
} from '../../../functions/src/intake/message/automaticMail';
import { parseMessage } from '../../../functions/src/intake/message/parseMessage';
import { parseMessageDate } from '../../../functions/src/intake/message/parseMessageDate';
import { buildDeliveryReport, buildMultipart, joinLines } from './rawMessages';

const parseLines = (...lines: string[]) => parseMessage(joinLines(...lines));

test.each([
  ['=?utf-8?B?UHLDqWZlY3R1cmU=?=', 'Préfecture'],
  ['Pr\xe9fecture', 'Préfecture'],
  ['Pr\xc3\xa9fecture', 'Préfecture'],
  ['=?iso-8859-1?Q?Pr\xe9fecture?=', 'Préfecture'],
  ['=?utf-7?Q?Pr+AOk-fecture?=', 'Préfecture'],
  ['=?windows-1256?Q?=D8=E1=C8?=', 'طلب'],
])('the subject %s reads as %s', async (subject, expected) => {
  expect((await parseLines(`Subject: ${subject}`, '', '')).subject).toBe(
    expected,
  );
});

test.each([
  ['Tue, 10 May 2005 11:26:39 -0600', '2005-05-10T17:26:39Z'],
  ['10 May 05 11:26 EDT', '2005-05-10T15:26:00Z'],
  ['Tue, 10 May 2005 11:26:39 +0530 (IST)', '2005-05-10T05:56:39Z'],
  ['Tue, 10 May 2005 11:26:39 GMT+2', '2005-05-10T09:26:39Z'],
  ['Tue May 10 11:26:39 2005', '2005-05-10T11:26:39Z'],
  ['Tuesday, May 10, 2005 1:26 PM', '2005-05-10T13:26:00Z'],
  ['2005-05-10T11:26:39+02:00', '2005-05-10T09:26:39Z'],
])('the date %s is %s', (header, expected) => {
  expect(parseMessageDate(header)).toBe(Date.parse(expected));
});

test.each([
  '',
  'soon 1',
  '01/02/2024 10:00',
  '31 Feb 2024 10:00 +0000',
  'Wed, 15 Dec 2010 59:10 -0500',
  '30 Jun 3609 15:33:50 +0600',
])('the date "%s" stays empty', header => {
  expect(parseMessageDate(header)).toBeNull();
});

test.each([
  ['CR line ends', 'Subject: Hello\rFrom: a@b\r\rText'],
  ['a byte order mark', '\xef\xbb\xbfSubject: Hello\n\nText'],
  ['a leading blank line', '\r\nSubject: Hello\r\n\r\nText'],
  [
    'an mbox From line',
    'From a@b Tue May 10 11:26:39 2005\nSubject: Hello\n\nText',
  ],
])('a file saved with %s reads the same', async (_name, source) => {
  expect(await parseLines(source)).toMatchObject({
    subject: 'Hello',
    text: 'Text',
  });
});

test('an empty file is refused', async () => {
  await expect(parseLines('')).rejects.toThrow('intake.messageUnreadable');
});

describe('text', () => {
  test('is decoded from its declared charset', async () => {
    const { text } = await parseLines(
      'Content-Type: text/plain; charset=koi8-r',
      '',
      '\xf0\xc9\xd3\xd8\xcd\xcf',
    );

    expect(text).toBe('Письмо');
  });

  test('of HTML has no markup, script or image address', async () => {
    const { text } = await parseLines(
      'Content-Type: text/html',
      '',
      '<style>p{}</style><script>run()</script><p>Caf&eacute;<img src="https://tracker.example/a"></p>',
    );

    expect(text).toBe('Café');
  });

  test.each([
    ['Plain', 'Plain'],
    ['', 'Rich'],
  ])('with the plain alternative "%s" is %s', async (plainText, expected) => {
    const source = buildMultipart(
      [],
      [
        ['', plainText],
        ['Content-Type: text/html', '', '<b>Rich</b>'],
      ],
      'alternative',
    );

    expect((await parseMessage(source)).text).toBe(expected);
  });

  test('survives a multipart boundary that never occurs', async () => {
    const { text } = await parseLines(
      'Content-Type: multipart/mixed; boundary=missing',
      '',
      'Hello',
      '',
    );

    expect(text).toBe('Hello');
  });
});

describe('parts', () => {
  test.each([
    [
      'a named inline text',
      ['Content-Disposition: inline; filename=note.txt', '', 'Cat'],
      'note.txt',
    ],
    [
      'an RFC 2231 name',
      [
        "Content-Disposition: attachment; filename*0*=utf-8''arr%C3; filename*1*=%AAt.txt",
        '',
        'Cat',
      ],
      'arrêt.txt',
    ],
    [
      'uuencoding',
      [
        'Content-Type: image/gif; name=a.gif',
        'Content-Transfer-Encoding: x-uuencode',
        '',
        'begin 644 a.gif',
        '#0V%T',
        '`',
        'end',
      ],
      'a.gif',
    ],
  ])('are listed with %s', async (_name, part, fileName) => {
    const { parts } = await parseMessage(
      buildMultipart([], [['', 'Body'], part]),
    );

    expect(parts).toMatchObject([{ fileName, content: Buffer.from('Cat') }]);
  });
});

describe('automatic mail', () => {
  test.each([
    ['Auto-Submitted: auto-replied', true],
    ['Subject: Automatic reply: Your letter', true],
    ['Auto-Submitted: auto-generated', false],
    ['Subject: Out of office parking', false],
  ])('with %s is an auto-reply: %s', async (header, expected) => {
    expect(isAutoReply(await parseLines(header, '', ''))).toBe(expected);
  });

  test('a failure report names the returned message and the cause', async () => {
    const message = await parseMessage(
      buildDeliveryReport(['Message-ID: <a@b>']),
    );

    expect(readDeliveryReport(message)).toMatchObject({
      hasFailed: true,
      returnedMessageIds: ['<a@b>'],
      diagnostic: '550 5.1.1 No such user',
    });
  });

  test('a plain-text bounce is read too', async () => {
    const message = await parseLines(
      'X-Failed-Recipients: x@post.example',
      '',
      '550 Unknown user',
      '',
      'Message-Id: <a@b>',
    );

    expect(readDeliveryReport(message)).toMatchObject({
      hasFailed: true,
      returnedMessageIds: ['<a@b>'],
    });
  });

  test('a delay warning is no failure', async () => {
    const message = await parseMessage(buildDeliveryReport([], 'delayed'));

    expect(readDeliveryReport(message)?.hasFailed).toBe(false);
  });
});
