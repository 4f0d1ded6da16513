import { keepPreviousData, useQuery } from '@tanstack/react-query';
import {
  CORRESPONDENTS,
  joinNameWords,
  type Contact,
} from '../../domain/correspondents/Correspondent';
import { useFirestore } from '../context/FirebaseContext';
import { useSession } from '../context/SessionContext';
import { listContactSuggestions } from '../repositories/correspondentRepository';
import { useIsOnline } from './useIsOnline';

const MIN_TYPED_LENGTH = 2;

/** Empty while offline or after an error, because the form works without suggestions. */
export function useContactSuggestions(typedText: string): Contact[] {
  const firestore = useFirestore();
  const { siteIds } = useSession().user;
  const isEnabled =
    useIsOnline() && joinNameWords(typedText).length >= MIN_TYPED_LENGTH;
  const { data = [] } = useQuery({
    queryKey: [CORRESPONDENTS.name, 'suggestions', siteIds, typedText],
    queryFn: () => listContactSuggestions(firestore, siteIds, typedText),
    enabled: isEnabled,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  return isEnabled ? data : [];
}
