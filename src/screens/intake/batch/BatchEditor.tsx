import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  isPageLocked,
  listLetters,
} from '../../../../domain/intake/batchLayout';
import {
  applyPageAction,
  countKeptBlankPages,
  dropBlankPages,
} from '../../../../domain/intake/pageActions';
import type { ScanBatch } from '../../../../domain/intake/ScanBatch';
import { PageToolbar } from '../../../components/intake/PageToolbar';
import {
  Button,
  ErrorNotice,
  IconButton,
  Notice,
  Overlay,
  Screen,
  SplitView,
  useConfirmDiscard,
} from '../../../components/ui';
import { useBatchPageSource } from '../../../hooks/intake/useBatchPageSource';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useLayout } from '../../../theme/useLayout';
import { PageGrid } from './PageGrid';
import { PagePreview } from './PagePreview';
import { useBatchDraft } from './useBatchDraft';

type BatchDraft = ReturnType<typeof useBatchDraft>;

function BlankPagesNotice({
  draft: { layout, setPages },
}: {
  draft: BatchDraft;
}) {
  const { t } = useTranslation('intake');
  const count = countKeptBlankPages(layout);
  return count === 0 ? (
    <Notice tone="neutral" message={t('batch.hint')} />
  ) : (
    <Notice
      tone="warning"
      icon="file-hidden"
      message={t('batch.blankPages', { count })}
      action={{
        label: t('batch.dropBlankPages', { count }),
        onPress: () => setPages(dropBlankPages(layout)),
      }}
    />
  );
}

function EditorFooter({
  draft,
  pageIndex,
}: {
  draft: BatchDraft;
  pageIndex: number | null;
}) {
  const { t } = useTranslation('intake');
  const { layout, setPages } = draft;
  return (
    <>
      <ErrorNotice error={draft.error} />
      {pageIndex !== null && (
        <PageToolbar
          layout={layout}
          pageIndex={pageIndex}
          onAction={action =>
            setPages(applyPageAction(layout.pages, pageIndex, action))
          }
        />
      )}
      <Button
        label={t('batch.save', { count: listLetters(layout).length })}
        busy={draft.isSaving}
        disabled={!draft.isDirty}
        onPress={draft.saveLayout}
      />
    </>
  );
}

export function BatchEditor({ batch }: { batch: ScanBatch }) {
  const { t } = useTranslation('intake');
  const navigation = useAppNavigation();
  const confirmDiscard = useConfirmDiscard();
  const { isWide } = useLayout();
  const source = useBatchPageSource(batch);
  const draft = useBatchDraft(batch);
  const [pageIndex, setPageIndex] = useState(
    () => listLetters(batch)[0]?.[0].pageIndex ?? 0,
  );
  const [isEnlarged, setIsEnlarged] = useState(false);
  const page = draft.layout.pages[pageIndex];
  const isEditable = page !== undefined && !isPageLocked(draft.layout, page);
  const pageTitle = t('batch.page', { pageNumber: pageIndex + 1 });
  const closeEnlargement = () => setIsEnlarged(false);

  const preview = isEditable && (
    <PagePreview
      source={source}
      pageIndex={pageIndex}
      quarterTurns={page.quarterTurns}
    />
  );
  const actions = (
    <>
      <IconButton
        icon="undo"
        label={t('batch.undoAll')}
        disabled={!draft.isDirty}
        onPress={async () => (await confirmDiscard()) && draft.discardEdits()}
      />
      {!isWide && (
        <IconButton
          icon="magnify-plus-outline"
          label={t('batch.enlarge')}
          disabled={!isEditable}
          onPress={() => setIsEnlarged(true)}
        />
      )}
    </>
  );
  const gridPane = (
    <Screen
      scroll={false}
      title={t('batch.title')}
      subtitle={batch.file.fileName}
      onBack={navigation.goBack}
      actions={actions}
      footer={
        <EditorFooter draft={draft} pageIndex={isEditable ? pageIndex : null} />
      }
    >
      <PageGrid
        layout={draft.layout}
        source={source}
        header={<BlankPagesNotice draft={draft} />}
        selectedIndex={pageIndex}
        onSelect={setPageIndex}
      />
    </Screen>
  );

  return (
    <>
      <SplitView
        primaryWidth="58%"
        primary={gridPane}
        secondary={
          <Screen compact scroll={false} title={pageTitle}>
            {preview}
          </Screen>
        }
      />
      {isEnlarged && (
        <Overlay visible title={pageTitle} onClose={closeEnlargement}>
          <Screen scroll={false} title={pageTitle} onBack={closeEnlargement}>
            {preview}
          </Screen>
        </Overlay>
      )}
    </>
  );
}
