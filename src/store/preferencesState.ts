import { atom, useRecoilState } from 'recoil';
import {
  DEFAULT_PREFERENCES,
  type Preferences,
} from '../../domain/common/Preferences';

const preferencesState = atom<Preferences>({
  key: 'preferences',
  default: DEFAULT_PREFERENCES,
});

export function usePreferencesState() {
  return useRecoilState(preferencesState);
}
