import { useMutation } from '@tanstack/react-query';
import type { Unit } from '../../../domain/organisation/Unit';
import { useApi } from '../../context/ApiContext';
import { useSession } from '../../context/SessionContext';
import {
  addColleague,
  saveFirstUnit,
  type Colleague,
  type FirstUnit,
} from '../../usecases/admin/setUpOrganisation';
import { useCommandId } from '../useCommandId';

export function useSaveFirstUnit() {
  const api = useApi();
  const { user } = useSession();
  return useMutation({
    mutationFn: (unit: FirstUnit) => saveFirstUnit(api, user, unit),
  });
}

export function useAddColleague(unit: Unit) {
  const api = useApi();
  const { getCommandId, resetCommandId } = useCommandId();
  return useMutation({
    mutationFn: (colleague: Colleague) =>
      addColleague(api, unit, colleague, getCommandId(colleague)),
    onSuccess: resetCommandId,
  });
}
