import { adminEndpoints } from './admin/endpoints';
import { approvalsEndpoints } from './approvals/endpoints';
import { archiveEndpoints } from './archive/endpoints';
import { authEndpoints } from './auth/endpoints';
import { correspondentsEndpoints } from './correspondents/endpoints';
import { dashboardEndpoints } from './dashboard/endpoints';
import { digestEndpoints } from './digest/endpoints';
import { filesEndpoints } from './files/endpoints';
import { formsEndpoints } from './forms/endpoints';
import { intakeEndpoints } from './intake/endpoints';
import { jobsEndpoints } from './jobs/endpoints';
import { lettersEndpoints } from './letters/endpoints';
import { mailEndpoints } from './mail/endpoints';
import { readingEndpoints } from './reading/endpoints';
import { reportsEndpoints } from './reports/endpoints';
import { searchEndpoints } from './search/endpoints';
import type { Endpoint } from './runtime/Endpoint';

export const ENDPOINTS: Endpoint[] = [
  ...adminEndpoints,
  ...approvalsEndpoints,
  ...archiveEndpoints,
  ...authEndpoints,
  ...correspondentsEndpoints,
  ...dashboardEndpoints,
  ...digestEndpoints,
  ...filesEndpoints,
  ...formsEndpoints,
  ...intakeEndpoints,
  ...jobsEndpoints,
  ...lettersEndpoints,
  ...mailEndpoints,
  ...readingEndpoints,
  ...reportsEndpoints,
  ...searchEndpoints,
];
