import { NavigationContext } from '@react-navigation/native';
import { Component, useContext, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Screen } from '../components/ui';

function ScreenError({ onRetry }: { onRetry(): void }) {
  const { t } = useTranslation(['shell', 'common']);
  const navigation = useContext(NavigationContext);
  return (
    <Screen>
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title={t('screenError.title')}
        message={t('screenError.message')}
        action={{ label: t('common:actions.retry'), onPress: onRetry }}
      >
        {navigation?.canGoBack() && (
          <Button
            variant="text"
            label={t('common:actions.back')}
            onPress={navigation.goBack}
          />
        )}
      </EmptyState>
    </Screen>
  );
}

/** Confines a rendering error to one screen. React logs the error. */
export class ScreenErrorBoundary extends Component<PropsWithChildren> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    return this.state.hasError ? (
      <ScreenError onRetry={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}
