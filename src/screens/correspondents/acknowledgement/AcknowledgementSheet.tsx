import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Language } from '../../../../domain/common/Preferences';
import {
  composeAcknowledgement,
  type Acknowledgement,
} from '../../../../domain/correspondents/Acknowledgement';
import { readAcknowledgementContract } from '../../../../domain/correspondents/contracts';
import {
  ChoiceField,
  ErrorNotice,
  Section,
  Sheet,
  SkeletonList,
  Text,
} from '../../../components/ui';
import { useCallableQuery } from '../../../hooks/useCallableQuery';
import { useLanguageOptions } from '../../letters/useLanguageOptions';
import { EmailAction } from './EmailAction';
import { SlipButtons } from './SlipButtons';

interface AcknowledgementPreviewProps {
  acknowledgement: Acknowledgement;
  language: Language;
  onChangeLanguage(language: Language): void;
}

function AcknowledgementPreview({
  acknowledgement,
  language,
  onChangeLanguage,
}: AcknowledgementPreviewProps) {
  const { t } = useTranslation('correspondents');
  const languages = useLanguageOptions();
  const { subject, body } = composeAcknowledgement(
    acknowledgement,
    language,
  ).item;

  return (
    <>
      <ChoiceField
        label={t('acknowledgement.language')}
        options={languages}
        value={language}
        onChange={onChangeLanguage}
      />
      <Section title={subject}>
        <Text color="secondary">{body}</Text>
      </Section>
      {!acknowledgement.content && (
        <Text variant="bodySmall" color="muted">
          {t('acknowledgement.restricted')}
        </Text>
      )}
    </>
  );
}

interface AcknowledgementSheetProps {
  mailId: string;
  /** Called each time an acknowledgement enters the item's timeline. */
  onRecorded?(): void;
  onClose(): void;
}

export function AcknowledgementSheet({
  mailId,
  onRecorded,
  onClose,
}: AcknowledgementSheetProps) {
  const { t } = useTranslation('correspondents');
  const [chosenLanguage, setChosenLanguage] = useState<Language | null>(null);
  const query = useCallableQuery(
    readAcknowledgementContract,
    { mailId },
    { gcTime: 0 },
  );
  const draft = query.data && {
    acknowledgement: query.data,
    language: chosenLanguage ?? query.data.siteLanguage,
  };

  const footer = draft && (
    <>
      <EmailAction {...draft} mailId={mailId} onRecorded={onRecorded} />
      <SlipButtons {...draft} mailId={mailId} onRecorded={onRecorded} />
    </>
  );

  return (
    <Sheet
      visible
      title={t('acknowledgement.label')}
      subtitle={query.data?.reference}
      footer={footer}
      onClose={onClose}
    >
      {query.isPending && <SkeletonList rowCount={2} />}
      <ErrorNotice error={query.error} onRetry={() => query.refetch()} />
      {draft && (
        <AcknowledgementPreview
          {...draft}
          onChangeLanguage={setChosenLanguage}
        />
      )}
    </Sheet>
  );
}
