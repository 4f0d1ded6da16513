import { useTranslation } from 'react-i18next';
import { ErrorState, Screen, SkeletonList } from '../../components/ui';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { Composer } from './composer/Composer';
import { useComposerSetup } from './composer/useComposerSetup';

function ComposerLoader({
  navigation,
  route,
}: ScreenProps<'OutgoingComposer'>) {
  const { t } = useTranslation('letters');
  const { setup, error, retry } = useComposerSetup(route.params ?? {});
  if (setup) {
    return <Composer setup={setup} />;
  }
  return (
    <Screen
      title={t('composer.tabs.letter')}
      scroll={false}
      onBack={navigation.goBack}
    >
      {error ? <ErrorState error={error} onRetry={retry} /> : <SkeletonList />}
    </Screen>
  );
}

/** A link can change the parameters of the open screen, so each target has its own form. */
export function OutgoingComposerScreen(props: ScreenProps<'OutgoingComposer'>) {
  const { params } = props.route;
  return (
    <ComposerLoader key={params?.letterId ?? params?.originalId} {...props} />
  );
}
