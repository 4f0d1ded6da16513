import type { Endpoint } from '../runtime/Endpoint';
import { deleteMail } from './deleteMail';
import { dismissCopy } from './dismissCopy';
import { moveMail, moveManyMail } from './moveMail';
import { readDispatchLabel, readMail } from './readMail';
import { registerMail } from './registerMail';
import { expireInterruptedSends, sendMail } from './sendMail';
import { submitLetter } from './submitLetter';

export const mailEndpoints: Endpoint[] = [
  registerMail,
  moveMail,
  moveManyMail,
  submitLetter,
  sendMail,
  deleteMail,
  dismissCopy,
  readMail,
  readDispatchLabel,
  expireInterruptedSends,
];
