import { useMutation } from '@tanstack/react-query';
import type { PrintDocument } from '../../../domain/letters/PrintDocument';
import { Button, ErrorNotice, Row } from '../../components/ui';
import type { LocalFile } from '../../services/LocalFile';
import type { ShareMode } from '../../usecases/files/shareFile';
import { usePdfRenderer } from './usePdfRenderer';

const BUTTONS = [
  { mode: 'print', icon: 'printer-outline' },
  { mode: 'share', icon: 'share-variant-outline' },
] as const;

export type SharePdf = (
  mode: ShareMode,
  createPdf: (document: PrintDocument) => Promise<LocalFile>,
) => Promise<void>;

interface PdfButtonsProps {
  /** The mode whose button is filled. */
  primaryMode?: ShareMode;
  disabled?: boolean;
  getLabel(mode: ShareMode): string;
  onShare: SharePdf;
}

/** Print and Share, with the progress and the error of `onShare`. */
export function PdfButtons({
  primaryMode,
  disabled,
  getLabel,
  onShare,
}: PdfButtonsProps) {
  const { createPdf, offscreenView } = usePdfRenderer();
  const sharing = useMutation({
    mutationFn: (mode: ShareMode) => onShare(mode, createPdf),
  });
  return (
    <>
      <ErrorNotice error={sharing.error} />
      <Row wrap>
        {BUTTONS.map(({ mode, icon }) => (
          <Button
            key={mode}
            grow
            variant={mode === primaryMode ? 'filled' : 'outline'}
            icon={icon}
            label={getLabel(mode)}
            busy={sharing.isPending && sharing.variables === mode}
            disabled={disabled || sharing.isPending}
            onPress={() => sharing.mutate(mode)}
          />
        ))}
      </Row>
      {offscreenView}
    </>
  );
}
