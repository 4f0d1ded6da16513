import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  deputySchema,
  setDeputyContract,
} from '../../../domain/approvals/contracts';
import { toCalendarDate } from '../../../domain/common/calendar';
import {
  hasAnyRole,
  isActiveAtSite,
  MAIL_ROLES,
  type User,
} from '../../../domain/organisation/User';
import {
  DeputyNotice,
  getCurrentDeputy,
} from '../../components/approvals/DeputyNotice';
import {
  Button,
  Columns,
  ErrorNotice,
  FormDateField,
  Screen,
  Section,
  showToast,
  useConfirm,
} from '../../components/ui';
import { useSession } from '../../context/SessionContext';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useCommand } from '../../hooks/useCommand';
import { useNow } from '../../hooks/useNow';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { FormUserField } from '../organisation/UserPicker';

function canBeDeputy(candidate: User, principal: User): boolean {
  return (
    candidate.id !== principal.id &&
    hasAnyRole(candidate, MAIL_ROLES) &&
    principal.siteIds.some(siteId => isActiveAtSite(candidate, siteId))
  );
}

export function DeputyScreen({ navigation, route }: ScreenProps<'Deputy'>) {
  const { t } = useTranslation(['approvals', 'common']);
  const confirm = useConfirm();
  const { user } = useSession();
  const now = useNow();
  const today = toCalendarDate(new Date(now));
  const currentDeputy = getCurrentDeputy(user, now);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(deputySchema),
    defaultValues: {
      userId: currentDeputy?.userId ?? '',
      startDate: route.params?.startDate ?? currentDeputy?.startDate ?? today,
      endDate: route.params?.endDate ?? currentDeputy?.endDate ?? '',
    },
  });
  const { allowLeaving } = useUnsavedChangesGuard(formState.isDirty);
  const { mutate, isPending, error } = useCommand(setDeputyContract, {
    onSuccess: (_output, { deputy }) =>
      showToast(t(deputy ? 'deputy.saved' : 'deputy.removed')),
  });

  const closeScreen = () => {
    allowLeaving();
    navigation.goBack();
  };

  const removeDeputy = async () => {
    if (
      await confirm({
        title: t('deputy.removeQuestion'),
        message: t('deputy.removeMessage'),
        confirmLabel: t('common:actions.remove'),
        destructive: true,
      })
    ) {
      mutate({ deputy: null }, { onSuccess: closeScreen });
    }
  };

  const footer = (
    <>
      <ErrorNotice error={error} />
      <Button
        label={t('common:actions.save')}
        busy={isPending}
        onPress={handleSubmit(deputy =>
          mutate({ deputy }, { onSuccess: closeScreen }),
        )}
      />
    </>
  );
  return (
    <Screen
      title={t('deputy.title')}
      onBack={navigation.goBack}
      footer={footer}
    >
      {currentDeputy && <DeputyNotice deputy={currentDeputy} />}
      <Section
        title={t('deputy.heading')}
        description={t('deputy.description')}
      >
        <FormUserField
          control={control}
          name="userId"
          label={t('deputy.title')}
          preferredUnitId={user.unitId ?? undefined}
          isSelectable={candidate => canBeDeputy(candidate, user)}
        />
        <Columns>
          <FormDateField
            control={control}
            name="startDate"
            label={t('deputy.startDate')}
          />
          <FormDateField
            control={control}
            name="endDate"
            label={t('deputy.endDate')}
            minimumDate={today}
          />
        </Columns>
      </Section>
      {currentDeputy && (
        <Button
          variant="dangerText"
          label={t('deputy.remove')}
          disabled={isPending}
          onPress={removeDeputy}
        />
      )}
    </Screen>
  );
}
