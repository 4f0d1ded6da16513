import type { Endpoint } from '../runtime/Endpoint';
import { exportMail } from './mailExport/exportMail';
import { exportRegister, getRegisterLink } from './register/exportRegister';
import { exportRegisterJob } from './register/exportRegisterJob';

export const reportsEndpoints: Endpoint[] = [
  exportMail,
  exportRegister,
  exportRegisterJob,
  getRegisterLink,
];
