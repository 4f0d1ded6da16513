import type { ScreenProps } from '../../hooks/useAppNavigation';
import { CorrespondentPane } from './CorrespondentPane';

export function CorrespondentDetailScreen({
  navigation,
  route,
}: ScreenProps<'CorrespondentDetail'>) {
  return (
    <CorrespondentPane
      correspondentId={route.params.correspondentId}
      onReplaced={correspondentId => navigation.setParams({ correspondentId })}
      onBack={navigation.goBack}
    />
  );
}
