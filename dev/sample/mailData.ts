import type { RegistrationInput } from '../../domain/mail/schemas';

export const SAMPLE_SENDERS = {
  architect: [
    'Rosalind Hale',
    'Hale & Partners Architects',
    '8 Foundry Row\nWexcombe WX2 6QT',
  ],
  resident: ['Dennis Albright', null, '41 Orchard Lane\nLittle Maddow WX7 3HP'],
  water: [
    'Imran Qureshi',
    'Aldwick Valley Water',
    'Reservoir House\nPort Aldwick WX9 1AA',
  ],
  school: [
    'Catherine Doyle',
    'St Brendan’s Primary School',
    'Chapel Road\nWexcombe WX3 8LE',
  ],
  parish: [
    'Geoffrey Lund',
    'Little Maddow Parish Council',
    'The Village Hall\nLittle Maddow WX7 2BB',
  ],
  builder: [
    'Marta Kowalska',
    'Penrose Civil Engineering',
    'Unit 5, Quarry Park\nWexcombe WX5 4RD',
  ],
  twinTown: [
    'Hélène Prévost',
    'Préfecture de Saint-Aubrac',
    '2 place de la République\nSaint-Aubrac, France',
  ],
  ferry: [
    'Alasdair Munro',
    'Aldwick Ferries',
    'Pier Head\nPort Aldwick WX9 4LF',
  ],
} as const;

/** In circuit order: reaching a stage passes through the earlier ones. */
export const SAMPLE_STAGES = [
  'registered',
  'assigned',
  'started',
  'answered',
  'approved',
  'closed',
  'archived',
] as const;

export interface SampleLetter {
  stage: (typeof SAMPLE_STAGES)[number];
  daysAgo: number;
  unit: 'planning' | 'highways' | 'finance' | 'harbour';
  sender: keyof typeof SAMPLE_SENDERS;
  subject: string;
  /** Null for an item with no scan. */
  text: string | null;
  fields?: Partial<RegistrationInput>;
  reply?: { channel: 'email' | 'paper'; text: string };
}

const RECENT_LETTERS: SampleLetter[] = [
  {
    stage: 'approved',
    daysAgo: 6,
    unit: 'planning',
    sender: 'school',
    subject: 'Temporary classroom on the playing field',
    text: 'Our roll rises by forty pupils in September. May we place a temporary classroom on the north side of the playing field for two years?',
    reply: {
      channel: 'email',
      text: 'You may place the classroom for two years, provided that the field is restored afterwards.',
    },
  },
  {
    stage: 'approved',
    daysAgo: 5,
    unit: 'planning',
    sender: 'resident',
    subject: 'Tree preservation order at Orchard Lane',
    text: 'The oak at the end of my garden has dropped two large branches this winter. I ask for consent to reduce its crown.',
    reply: {
      channel: 'paper',
      text: 'Our tree officer has inspected the oak. We consent to a crown reduction of up to two metres, to be carried out before 1 March.',
    },
  },
  {
    stage: 'answered',
    daysAgo: 4,
    unit: 'planning',
    sender: 'architect',
    subject: 'Listed building consent for the Corn Exchange',
    text: 'We enclose revised drawings for the roof lantern of the Corn Exchange, which now keep the original ironwork.',
    fields: { externalRef: 'HP/2291/CE' },
    reply: {
      channel: 'email',
      text: 'The revised drawings meet the conservation officer’s concerns. The application will go to the next planning committee with a recommendation to approve.',
    },
  },
  {
    stage: 'answered',
    daysAgo: 3,
    unit: 'highways',
    sender: 'parish',
    subject: 'Speed limit through Little Maddow',
    text: 'At its last meeting the parish council resolved to ask for a 20 mph limit between the church and the village hall.',
    reply: {
      channel: 'paper',
      text: 'We will carry out a two-week traffic survey next month, and write to you with its results.',
    },
  },
  {
    stage: 'started',
    daysAgo: 14,
    unit: 'planning',
    sender: 'water',
    subject: 'Drainage capacity for the Millbrook housing scheme',
    text: 'Our modelling shows that the sewer in Millbrook Road cannot take the flow from 120 more homes without a storage tank.',
    fields: { externalRef: 'AVW-DS-7734' },
  },
  {
    stage: 'started',
    daysAgo: 17,
    unit: 'finance',
    sender: 'builder',
    subject: 'Final account for the Castle Street footbridge',
    text: 'We submit our final account, and ask for the release of the retention now that the defects period has ended.',
    fields: { externalRef: 'PCE-1180' },
  },
  {
    stage: 'assigned',
    daysAgo: 5,
    unit: 'highways',
    sender: 'school',
    subject: 'Faulty crossing lights on Chapel Road',
    text: 'The crossing lights outside our gates have failed three times this week at the start of the school day.',
    fields: { priority: 'urgent', channel: 'fax' },
  },
  {
    stage: 'assigned',
    daysAgo: 2,
    unit: 'planning',
    sender: 'parish',
    subject: 'Neighbourhood plan: request for a screening opinion',
    text: 'Our draft neighbourhood plan is ready. Please tell us whether it needs an environmental assessment.',
  },
  {
    stage: 'assigned',
    daysAgo: 2,
    unit: 'planning',
    sender: 'resident',
    subject: 'Complaint about the conduct of a site inspection',
    text: 'I wish to complain about the way in which the inspection of my property was conducted last month.',
    fields: { confidentiality: 'restricted' },
  },
  {
    stage: 'assigned',
    daysAgo: 12,
    unit: 'harbour',
    sender: 'ferry',
    subject: 'Dredging of the ferry berth',
    text: 'Our masters report less than a metre under the keel at low water. When is the berth next to be dredged?',
  },
  {
    stage: 'registered',
    daysAgo: 12,
    unit: 'planning',
    sender: 'builder',
    subject: 'Discharge of conditions for Quarry Park, phase two',
    text: 'We enclose the landscaping scheme and the construction traffic plan required by conditions 4 and 7.',
    fields: { externalRef: 'PCE-1214' },
  },
  {
    stage: 'registered',
    daysAgo: 1,
    unit: 'highways',
    sender: 'water',
    subject: 'Emergency road closure at Bridge Street',
    text: 'A trunk main is leaking under Bridge Street. We need to close the road for five days to repair it.',
    fields: { priority: 'urgent', externalRef: 'AVW-NR-0912' },
  },
  {
    stage: 'registered',
    daysAgo: 1,
    unit: 'planning',
    sender: 'twinTown',
    subject: 'Invitation aux journées du patrimoine',
    text: 'Nous avons le plaisir de convier une délégation de votre conseil aux journées du patrimoine de notre ville.',
  },
  {
    stage: 'registered',
    daysAgo: 0.2,
    unit: 'planning',
    sender: 'architect',
    subject: 'Pre-application advice for the old maltings',
    text: 'Our client proposes to convert the old maltings into eighteen flats and a bakery. We ask for a meeting before we apply.',
    fields: { channel: 'hand', externalRef: 'HP/2307/OM' },
  },
  {
    stage: 'registered',
    daysAgo: 0.1,
    unit: 'finance',
    sender: 'ferry',
    subject: 'Invoice for winter school transport',
    text: 'Please find our invoice for the school crossings of the autumn term, payable within thirty days.',
    fields: { externalRef: 'INV-40217' },
  },
];

const PAST_SUBJECTS = [
  ['planning', 'architect', 'Change of use at 14 Market Place'],
  ['highways', 'resident', 'Potholes on Orchard Lane'],
  ['finance', 'builder', 'Invoice for resurfacing works'],
  ['harbour', 'ferry', 'Winter timetable for the ferry'],
  ['planning', 'parish', 'Conservation area boundary review'],
  ['highways', 'school', 'Parking at the school gates'],
  ['finance', 'water', 'Invoice for hydrant maintenance'],
  ['planning', 'resident', 'Extension at 39 Orchard Lane'],
  ['highways', 'parish', 'Grit bins for the winter'],
  ['planning', 'water', 'Pumping station at Maddow Weir'],
  ['harbour', 'builder', 'Inspection of the north quay wall'],
  ['planning', 'school', 'Solar panels on the school roof'],
  ['highways', 'builder', 'Abnormal load through Wexcombe'],
  ['planning', 'architect', 'Shopfront design in Castle Street'],
] as const;

const PAST_LETTERS = PAST_SUBJECTS.map(
  ([unit, sender, subject], index): SampleLetter => ({
    stage: index < 4 ? 'archived' : 'closed',
    daysAgo: 76 - 5 * index,
    unit,
    sender,
    subject,
    text: null,
    reply:
      index % 3 === 2
        ? undefined
        : {
            channel: 'email',
            text: 'We have looked into the matter and agree to your request.',
          },
  }),
);

/** Oldest first, so that references rise with the date. */
export const SAMPLE_LETTERS = [...PAST_LETTERS, ...RECENT_LETTERS].sort(
  (first, second) => second.daysAgo - first.daysAgo,
);
