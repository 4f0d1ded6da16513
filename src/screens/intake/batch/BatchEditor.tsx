import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  isPageLocked,
  listLetters,
} from '../../../../domain/intake/batchLayout';
import {
  applyPageAction,
  listKeptBlankPages,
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
import type { PageSource } from '../../../usecases/files/PageSource';
import { BlankPagesSheet } from './BlankPagesSheet';
import { buildGridRows } from './buildGridRows';
import { PageGrid } from './PageGrid';
import { PagePreview } from './PagePreview';
import { useBatchDraft } from './useBatchDraft';

type BatchDraft = ReturnType<typeof useBatchDraft>;

function BlankPagesNotice({
  draft: { layout, setPages },
  source,
}: {
  draft: BatchDraft;
  source: PageSource;
}) {
  const { t } = useTranslation('intake');
  const [isReviewing, setIsReviewing] = useState(false);
  const count = listKeptBlankPages(layout).length;
  if (count === 0) {
    return <Notice tone="neutral" message={t('batch.hint')} />;
  }
  return (
    <>
      <Notice
        tone="warning"
        icon="file-hidden"
        message={t('batch.blankPages', { count })}
        action={{
          label: t('batch.reviewBlankPages'),
          onPress: () => setIsReviewing(true),
        }}
      />
      {isReviewing && (
        <BlankPagesSheet
          layout={layout}
          source={source}
          onConfirm={pages => {
            setPages(pages);
            setIsReviewing(false);
          }}
          onClose={() => setIsReviewing(false)}
        />
      )}
    </>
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
        role="radio"
        buildRows={columnCount => buildGridRows(draft.layout, columnCount)}
        source={source}
        header={<BlankPagesNotice draft={draft} source={source} />}
        isSelected={index => index === pageIndex}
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
