import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { LetterTemplate } from '../../../../domain/letters/LetterTemplate';
import {
  Button,
  PickerList,
  Row,
  Sheet,
  type PickerSource,
} from '../../../components/ui';
import { useLetterTemplateSearch } from '../../../hooks/useLetterTemplateSearch';
import type { NameCursor } from '../../../repositories/organisation/nameSearch';

export function TemplateButton({
  onSelect,
}: {
  onSelect(template: LetterTemplate): void;
}) {
  const { t } = useTranslation(['letters', 'common']);
  const [isOpen, setIsOpen] = useState(false);
  const source: PickerSource<LetterTemplate, NameCursor> = {
    ...useLetterTemplateSearch(),
    describeItem: ({ id, name, language }) => ({
      id,
      title: name,
      subtitle: t(`common:languages.${language}`),
      icon: 'text-box-outline',
    }),
  };

  function selectTemplate(template: LetterTemplate): void {
    setIsOpen(false);
    onSelect(template);
  }

  return (
    <Row>
      <Button
        variant="text"
        icon="text-box-plus-outline"
        label={t('composer.insertTemplate')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        visible={isOpen}
        scroll={false}
        title={t('templates.title')}
        onClose={() => setIsOpen(false)}
      >
        <PickerList<LetterTemplate>
          source={source}
          emptyMessage={t('composer.noTemplates')}
          onSelect={selectTemplate}
        />
      </Sheet>
    </Row>
  );
}
