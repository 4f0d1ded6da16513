import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useFigureMail } from '../../hooks/useResultPages';
import { ResultSplitView } from '../search/ResultSplitView';

export function FigureListScreen({
  navigation,
  route,
}: ScreenProps<'FigureList'>) {
  const { t } = useTranslation('search');
  const { title, unitId = null, unitName, depth, ...figure } = route.params;
  const results = useFigureMail(figure, {
    unitId,
    includesSubUnits: depth === 'tree',
  });
  return (
    <ResultSplitView
      title={title}
      subtitle={unitName}
      onBack={navigation.goBack}
      results={results}
      empty={{
        icon: 'check-circle-outline',
        title: t('dashboard.emptyList'),
        message: t('dashboard.emptyListHint'),
      }}
    />
  );
}
