import type { ScreenProps } from '../../hooks/useAppNavigation';
import { FormDetailPane } from './FormDetailPane';

export function FormDetailScreen({
  navigation,
  route,
}: ScreenProps<'FormDetail'>) {
  return (
    <FormDetailPane formId={route.params.formId} onBack={navigation.goBack} />
  );
}
