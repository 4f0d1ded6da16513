import { useState } from 'react';
import { useSession } from '../../../context/SessionContext';
import { useUnit } from '../../../hooks/organisation/useUnit';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { ColleaguesStep } from './ColleaguesStep';
import { SiteStep } from './SiteStep';
import { UnitStep } from './UnitStep';

/** The step follows the admin's live profile, so an interrupted set-up resumes. */
export function SetUpGuide({ onFinish }: { onFinish(): void }) {
  const navigation = useAppNavigation();
  const { user } = useSession();
  const [siteId] = user.siteIds;
  const unit = useUnit(user.unitId).data;
  const [isUnitSaved, setIsUnitSaved] = useState(false);
  const openImport = () => {
    onFinish();
    navigation.navigate('ImportExport');
  };
  if (!siteId) {
    return <SiteStep onImport={openImport} />;
  }
  if (!isUnitSaved || !unit) {
    return (
      <UnitStep
        siteId={siteId}
        onSaved={() => setIsUnitSaved(true)}
        onImport={openImport}
      />
    );
  }
  return <ColleaguesStep unit={unit} onFinish={onFinish} />;
}
