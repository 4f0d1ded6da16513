import { getButton } from '../../dev/driver/mailSteps';
import type { Scene } from './runner/Scene';

const REGISTER = { user: 'clerk', path: '/register-book' } as const;

export const scenes: Scene[] = [
  {
    ...REGISTER,
    name: 'register',
    prepare: (page, { translate }) =>
      getButton(
        page,
        translate('reports:exports.download', { fileType: 'PDF' }),
      ).waitFor(),
  },
  {
    ...REGISTER,
    name: 'register-empty',
    state: 'empty',
    prepare: (page, { translate }) =>
      page.getByText(translate('reports:exports.empty')).waitFor(),
  },
];
