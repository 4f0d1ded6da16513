import { hasRole } from '../../../domain/organisation/User';
import type { AreaRoutes } from '../AreaRoutes';

export type AdminDestinationParams = {
  Admin: undefined;
};

export type AdminStackParams = {
  Sites: undefined;
  SiteEditor: { siteId?: string } | undefined;
  Units: undefined;
  UnitEditor:
    { unitId?: string; parentUnitId?: string; siteId?: string } | undefined;
  Users: undefined;
  UserEditor: { userId?: string } | undefined;
  OrganisationSettings: undefined;
  ImportExport: undefined;
  AuditLog: undefined;
};

export const adminRoutes: AreaRoutes = {
  destinations: {
    Admin: {
      path: 'admin',
      isAvailable: user => hasRole(user, 'admin'),
      load: () =>
        import('../../screens/admin/AdminScreen').then(
          module => module.AdminScreen,
        ),
    },
  },
  stack: {
    Sites: {
      path: 'admin/sites',
      load: () =>
        import('../../screens/admin/sites/SitesScreen').then(
          module => module.SitesScreen,
        ),
    },
    SiteEditor: {
      path: 'admin/site',
      load: () =>
        import('../../screens/admin/sites/SiteEditorScreen').then(
          module => module.SiteEditorScreen,
        ),
    },
    Units: {
      path: 'admin/units',
      load: () =>
        import('../../screens/admin/units/UnitsScreen').then(
          module => module.UnitsScreen,
        ),
    },
    UnitEditor: {
      path: 'admin/unit',
      load: () =>
        import('../../screens/admin/units/UnitEditorScreen').then(
          module => module.UnitEditorScreen,
        ),
    },
    Users: {
      path: 'admin/users',
      load: () =>
        import('../../screens/admin/users/UsersScreen').then(
          module => module.UsersScreen,
        ),
    },
    UserEditor: {
      path: 'admin/user',
      load: () =>
        import('../../screens/admin/users/UserEditorScreen').then(
          module => module.UserEditorScreen,
        ),
    },
    OrganisationSettings: {
      path: 'admin/settings',
      load: () =>
        import('../../screens/admin/OrganisationSettingsScreen').then(
          module => module.OrganisationSettingsScreen,
        ),
    },
    ImportExport: {
      path: 'admin/import',
      load: () =>
        import('../../screens/admin/import/ImportExportScreen').then(
          module => module.ImportExportScreen,
        ),
    },
    AuditLog: {
      path: 'admin/log',
      load: () =>
        import('../../screens/admin/audit/AuditLogScreen').then(
          module => module.AuditLogScreen,
        ),
    },
  },
};
