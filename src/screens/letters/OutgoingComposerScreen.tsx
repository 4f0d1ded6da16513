import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { PendingScreen } from '../PendingScreen';
import { Composer } from './composer/Composer';
import { useComposerSetup } from './composer/useComposerSetup';

function ComposerLoader({ route }: ScreenProps<'OutgoingComposer'>) {
  const { t } = useTranslation('letters');
  const { setup, ...source } = useComposerSetup(route.params ?? {});
  if (setup) {
    return <Composer setup={setup} />;
  }
  return <PendingScreen title={t('composer.tabs.letter')} source={source} />;
}

/** A link can change the parameters of the open screen, so each target has its own form. */
export function OutgoingComposerScreen(props: ScreenProps<'OutgoingComposer'>) {
  const { params } = props.route;
  return (
    <ComposerLoader key={params?.letterId ?? params?.originalId} {...props} />
  );
}
