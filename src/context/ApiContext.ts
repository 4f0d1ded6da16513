import type { Api } from '../api/Api';
import { createRequiredContext } from './createRequiredContext';

export const [ApiContext, useApi] = createRequiredContext<Api>('ApiContext');
