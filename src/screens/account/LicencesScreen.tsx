import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import licenceTexts from '../../assets/licences/licenceTexts.json';
import {
  THIRD_PARTY_WORKS,
  type ThirdPartyWork,
} from '../../assets/licences/thirdPartyWorks';
import { ListRow, Screen, Section, Sheet, Text } from '../../components/ui';
import { useAppNavigation } from '../../hooks/useAppNavigation';

function WorkRow({ name, purpose, licence, notices }: ThirdPartyWork) {
  const { t } = useTranslation('shell');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        title={name}
        subtitle={t(`licences.purposes.${purpose}`)}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        visible={isOpen}
        title={name}
        subtitle={licence}
        onClose={() => setIsOpen(false)}
      >
        {[...notices, ...licenceTexts[licence]].map(paragraph => (
          <Text key={paragraph} variant="bodySmall">
            {paragraph}
          </Text>
        ))}
      </Sheet>
    </>
  );
}

export function LicencesScreen() {
  const { t } = useTranslation('shell');
  const navigation = useAppNavigation();
  return (
    <Screen title={t('licences.title')} onBack={navigation.goBack}>
      <Section flush>
        {THIRD_PARTY_WORKS.map(work => (
          <WorkRow key={work.name} {...work} />
        ))}
      </Section>
    </Screen>
  );
}
