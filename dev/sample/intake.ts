import { MINUTE_MS } from '../../domain/common/calendar';
import {
  buildFaxMessage,
  buildMessage,
  buildScannerMessage,
} from '../intake/buildMessage';
import {
  BLANK_PAGE,
  buildLetterPage,
  buildScanPdf,
  buildScanTiff,
} from '../intake/buildScans';
import { createIntakeClient } from '../intake/createIntakeClient';
import { startStandInMailbox } from '../intake/startStandInMailbox';
import { LOOPBACK_HOST } from '../servers/startHttpServer';
import type { SampleContext } from './SampleContext';

const SOURCES = [
  { name: 'General enquiries', kind: 'email', mailboxPath: 'INBOX' },
  { name: 'County Hall fax', kind: 'fax', mailboxPath: 'Fax' },
  { name: 'Post room scanner', kind: 'scanner', mailboxPath: 'Scans' },
] as const;

async function buildInvoiceEmail(): Promise<Buffer> {
  const subject = 'Invoice for winter road salt';
  const invoice = await buildScanPdf([
    buildLetterPage('Aldwick Salt and Grit Ltd', subject, 'ASG-20871', [
      'Please find below our charge for the deliveries made to the',
      'Castle Street depot under your order of 2 November.',
      '',
      '240 tonnes of rock salt at £52.00 a tonne: £12,480.00',
      '',
      'Payment is due within thirty days.',
    ]),
  ]);
  return buildMessage({
    from: 'Aldwick Salt and Grit <accounts@aldwicksalt.example>',
    subject,
    text: 'Good morning,\n\nOur invoice is attached, with the list of deliveries.\n\nKind regards,\nRuth Calloway',
    attachments: [
      { filename: 'Invoice ASG-20871.pdf', content: invoice },
      {
        filename: 'Deliveries.csv',
        content: 'date,tonnes\n2026-11-18,120\n2026-12-02,120\n',
      },
    ],
  });
}

function buildComplaintEmail(): Promise<Buffer> {
  return buildMessage({
    from: 'Amélie Laurent <amelie.laurent@post.example>',
    subject: 'Deep pothole outside Mill Lane Primary School',
    text: undefined,
    html: '<p>Dear Council,</p><p>A deep pothole has opened beside the crossing outside Mill Lane Primary School. Two cyclists have fallen there this week, and cars swerve towards the pavement to avoid it.</p><p>Could it be repaired before term starts?</p><p>Yours sincerely,<br>Amélie Laurent</p>',
  });
}

function buildAutoReply(): Promise<Buffer> {
  return buildMessage({
    from: 'Peter Lindqvist <p.lindqvist@riverstrust.example>',
    subject: 'Automatic reply: Flood defence consultation',
    text: 'I am away until Monday, and will answer on my return.',
    headers: { 'Auto-Submitted': 'auto-replied' },
  });
}

async function buildFax(): Promise<Buffer> {
  const pages = [
    buildLetterPage(
      'Harlow and Finch Solicitors',
      'Planning appeal for Orchard Close',
      'HF/2291',
    ),
    [
      'Grounds of appeal',
      '',
      'The refusal gave too little weight to the local plan.',
    ],
  ];
  return buildFaxMessage('+44 1632 960871', await buildScanTiff(pages));
}

async function buildMorningPost({ units }: SampleContext): Promise<Buffer> {
  return buildScannerMessage(
    await buildScanPdf([
      { separatorUnitId: units.humanResources.id },
      buildLetterPage(
        'Wexcombe College',
        'Apprenticeship placements for spring',
        'WC-118',
      ),
      BLANK_PAGE,
      { separatorUnitId: units.planning.id },
      buildLetterPage(
        'Wexcombe Civic Society',
        'Listing of the Corn Exchange',
        'CS/44',
      ),
      [
        'History of the building',
        '',
        'The Corn Exchange opened in 1862 and was enlarged in 1904.',
        'Its iron roof is one of only three that survive in the county.',
      ],
      BLANK_PAGE,
    ]),
  );
}

/** Starts a mailbox, imports its mail into the tray, and leaves one more message for "Check now". */
export async function loadSample(context: SampleContext): Promise<void> {
  const { backend, notes, sites, units, users } = context;
  const siteId = sites.countyHall.id;
  const intake = createIntakeClient(backend, users);
  const server = await startStandInMailbox(['Fax', 'Scans']);
  backend.addCleanup(server.stop);
  notes.push(
    `Mailbox (IMAP, STARTTLS): ${LOOPBACK_HOST}:${server.port}, user ${server.username}, password ${server.password}`,
  );

  for (const source of SOURCES) {
    await intake.addSource(server, { siteId, ...source });
  }
  await intake.saveRules(siteId, [
    {
      name: 'Road defects',
      phrases: 'pothole, street light, flooding',
      unitId: units.highways.id,
      priority: 'urgent',
    },
    {
      name: 'Invoices',
      phrases: 'invoice, credit note',
      unitId: units.finance.id,
    },
    {
      name: 'Planning appeals',
      senders: 'harlowfinch.example, 01632 960871',
      unitId: units.planning.id,
    },
  ]);

  const getMinutesAgo = (minuteCount: number) =>
    Date.now() - minuteCount * MINUTE_MS;
  await server.deliver('INBOX', await buildInvoiceEmail(), getMinutesAgo(190));
  await server.deliver(
    'INBOX',
    await buildComplaintEmail(),
    getMinutesAgo(145),
  );
  await server.deliver('Fax', await buildFax(), getMinutesAgo(96));
  await server.deliver(
    'Scans',
    await buildMorningPost(context),
    getMinutesAgo(52),
  );
  await server.deliver('INBOX', await buildAutoReply(), getMinutesAgo(17));
  await intake.checkSources();

  await server.deliver(
    'INBOX',
    await buildMessage({
      from: 'Samir Haddad <samir.haddad@post.example>',
      subject: 'Street light out on Abbey Road',
      text: 'Hello,\n\nThe street light outside number 14 has been out for a week.\n\nSamir Haddad',
    }),
  );
}
