import { useTranslation } from 'react-i18next';
import { DomainError } from '../../../domain/common/DomainError';
import { MAX_OCR_TEXT_LENGTH } from '../../../domain/files/StagedUpload';
import {
  listOffers,
  type FieldValues,
  type SuggestedField,
} from '../../../domain/reading/listOffers';
import { OfferRow } from '../../components/reading/OfferRow';
import {
  Button,
  Notice,
  ProgressBar,
  Row,
  Stack,
  Text,
} from '../../components/ui';
import { useReadText } from '../../hooks/useReadText';
import { useErrorText } from '../../i18n/useErrorText';
import type { LocalFile } from '../../services/LocalFile';
import { findFirstScan } from '../../usecases/reading/findFirstScan';

interface ReadTextProps {
  files: LocalFile[];
  /** Called with `ocrText` set on the file that was read. */
  onFilesChange(files: LocalFile[]): void;
  /** What the form holds now. A suggestion is never offered over the user's own entry. */
  values: FieldValues;
  onAccept(field: SuggestedField, value: string): void;
}

function ReadingProgressRow({
  fraction,
  onCancel,
}: {
  fraction: number;
  onCancel(): void;
}) {
  const { t } = useTranslation('reading');
  return (
    <Row gap="md">
      <Stack fill gap="sm">
        <Text variant="bodySmall" color="muted">
          {t('progress')}
        </Text>
        <ProgressBar progress={fraction} label={t('progress')} />
      </Stack>
      <Button label={t('cancel')} variant="outline" onPress={onCancel} />
    </Row>
  );
}

function FailureNotice({ error }: { error: unknown }) {
  const { t } = useTranslation('reading');
  const { describeError } = useErrorText();
  const message =
    error instanceof DomainError ? describeError(error) : t('failed');
  return <Notice tone="danger" message={message} />;
}

function ScanReader({
  scan,
  files,
  onFilesChange,
  values,
  onAccept,
}: ReadTextProps & { scan: LocalFile }) {
  const { t } = useTranslation('reading');
  const { status, error, fraction, suggestions, startReading, cancelReading } =
    useReadText(scan, text => {
      const ocrText = text.slice(0, MAX_OCR_TEXT_LENGTH);
      onFilesChange(
        files.map(file =>
          file.uri === scan.uri ? { ...file, ocrText } : file,
        ),
      );
    });
  const offers = listOffers(suggestions, values);

  return (
    <Stack gap="sm">
      {status === 'failed' && <FailureNotice error={error} />}
      {status === 'noText' && <Notice tone="warning" message={t('noText')} />}
      {status === 'reading' && (
        <ReadingProgressRow fraction={fraction} onCancel={cancelReading} />
      )}
      {status === 'done' && (
        <Notice
          tone="success"
          message={t(offers.length > 0 ? 'done' : 'noSuggestions')}
        />
      )}
      {status !== 'reading' && status !== 'done' && (
        <Button
          label={t('start')}
          icon="text-recognition"
          variant="outline"
          onPress={startReading}
        />
      )}
      {offers.map(offer => (
        <OfferRow
          key={`${offer.field}:${offer.value}`}
          offer={offer}
          onAccept={() => onAccept(offer.field, offer.value)}
        />
      ))}
      {suggestions.alternativeLetterDate !== null && (
        <Text variant="bodySmall" color="muted">
          {t('ambiguousDate')}
        </Text>
      )}
    </Stack>
  );
}

/** Offers to read the first scan among `files`. Renders nothing if there is none. */
export function ReadText(props: ReadTextProps) {
  const scan = findFirstScan(props.files);
  return scan && <ScanReader key={scan.uri} scan={scan} {...props} />;
}
