import { LETTER_TEMPLATES } from '../../domain/letters/LetterTemplate';
import { useFirestore } from '../context/FirebaseContext';
import { buildLetterTemplateSearch } from '../repositories/letterRepository';
import {
  readNamePage,
  type NameCursor,
} from '../repositories/organisation/nameSearch';

export function useLetterTemplateSearch() {
  const firestore = useFirestore();
  return {
    queryKey: [LETTER_TEMPLATES.name],
    loadPage: (searchText: string, cursor: NameCursor | null) =>
      readNamePage(firestore, buildLetterTemplateSearch(searchText), cursor),
  };
}
