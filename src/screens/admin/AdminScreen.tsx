import { useState } from 'react';
import { SplitView } from '../../components/ui';
import { useSession } from '../../context/SessionContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLayout } from '../../theme/useLayout';
import { FormTemplatesPane } from '../forms/FormTemplatesScreen';
import { AdminMenu, type AdminRoute } from './AdminMenu';
import { AuditLogPane } from './audit/AuditLogScreen';
import { SetUpGuide } from './setup/SetUpGuide';
import { SitesPane } from './sites/SitesScreen';
import { UnitsPane } from './units/UnitsScreen';
import { UsersPane } from './users/UsersScreen';

/** In a wide window these lists open beside the menu. */
const PANES = {
  Users: UsersPane,
  Units: UnitsPane,
  Sites: SitesPane,
  AuditLog: AuditLogPane,
  FormTemplates: FormTemplatesPane,
};
type PaneRoute = keyof typeof PANES;

function isPaneRoute(route: AdminRoute): route is PaneRoute {
  return route in PANES;
}

function AdminHome() {
  const navigation = useAppNavigation();
  const { isWide } = useLayout();
  const [paneRoute, setPaneRoute] = useState<PaneRoute>('Users');
  const Pane = PANES[paneRoute];
  const openRoute = (route: AdminRoute) =>
    isWide && isPaneRoute(route)
      ? setPaneRoute(route)
      : navigation.navigate(route);
  return (
    <SplitView
      primary={
        <AdminMenu activeRoute={isWide ? paneRoute : null} onOpen={openRoute} />
      }
      secondary={<Pane />}
    />
  );
}

export function AdminScreen() {
  const { user } = useSession();
  const [isSettingUp, setIsSettingUp] = useState(user.unitId === null);
  return isSettingUp ? (
    <SetUpGuide onFinish={() => setIsSettingUp(false)} />
  ) : (
    <AdminHome />
  );
}
