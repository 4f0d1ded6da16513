import { useTranslation } from 'react-i18next';
import { IconCircle, ListRow, Screen, Section } from '../../components/ui';
import { UnfinishedJobs } from './UnfinishedJobs';

const MENU_GROUPS = [
  {
    name: 'organisation',
    entries: [
      { route: 'Users', icon: 'account-multiple-outline' },
      { route: 'Units', icon: 'sitemap-outline' },
      { route: 'Sites', icon: 'office-building-outline' },
      { route: 'ImportExport', icon: 'table-arrow-left' },
      { route: 'AuditLog', icon: 'history' },
    ],
  },
  {
    name: 'work',
    entries: [
      { route: 'OrganisationSettings', icon: 'calendar-clock-outline' },
      { route: 'FormTemplates', icon: 'form-select' },
      { route: 'LetterTemplates', icon: 'file-document-edit-outline' },
      { route: 'MailSources', icon: 'email-fast-outline' },
      { route: 'RoutingRules', icon: 'call-split' },
    ],
  },
] as const;

export type AdminRoute =
  (typeof MENU_GROUPS)[number]['entries'][number]['route'];

interface AdminMenuProps {
  activeRoute: AdminRoute | null;
  onOpen(route: AdminRoute): void;
}

export function AdminMenu({ activeRoute, onOpen }: AdminMenuProps) {
  const { t } = useTranslation('admin');
  return (
    <Screen title={t('title')}>
      {activeRoute === null && <UnfinishedJobs />}
      {MENU_GROUPS.map(({ name, entries }) => (
        <Section key={name} flush title={t(`menuGroups.${name}`)}>
          {entries.map(({ route, icon }) => (
            <ListRow
              key={route}
              title={t(`menu.${route}.title`)}
              subtitle={t(`menu.${route}.description`)}
              leading={<IconCircle icon={icon} tone="brand" />}
              active={route === activeRoute}
              onPress={() => onOpen(route)}
            />
          ))}
        </Section>
      ))}
    </Screen>
  );
}
