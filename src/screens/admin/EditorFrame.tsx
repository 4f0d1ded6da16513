import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { toErrorDetails } from '../../../domain/common/DomainError';
import { Button, ErrorNotice, Notice, Screen, Text } from '../../components/ui';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { Editor } from './useEditor';

interface EditorFrameProps {
  title: string;
  editor: Editor;
  onReload(): void;
  /** Why the admin can't save. It replaces the Save button. */
  lockMessage?: string | false;
  children: ReactNode;
}

function SaveControls({
  editor,
  onReload,
}: Pick<EditorFrameProps, 'editor' | 'onReload'>) {
  const { t } = useTranslation(['admin', 'common']);
  const isConflict =
    toErrorDetails(editor.error).code === 'common.versionConflict';
  return (
    <>
      {isConflict ? (
        <Notice
          tone="danger"
          message={t('common:errors.versionConflict')}
          action={{ label: t('editor.reload'), onPress: onReload }}
        />
      ) : (
        <ErrorNotice error={editor.error} />
      )}
      {editor.hasInvalidFields && (
        <Text variant="bodySmall" color="danger" align="center">
          {t('editor.checkFields')}
        </Text>
      )}
      <Button
        label={t('common:actions.save')}
        busy={editor.isSaving}
        onPress={editor.saveForm}
      />
    </>
  );
}

export function EditorFrame({
  title,
  lockMessage,
  children,
  ...saveProps
}: EditorFrameProps) {
  const navigation = useAppNavigation();
  const footer = lockMessage ? (
    <Notice icon="lock-outline" message={lockMessage} />
  ) : (
    <SaveControls {...saveProps} />
  );
  return (
    <Screen title={title} onBack={navigation.goBack} footer={footer}>
      {children}
    </Screen>
  );
}
