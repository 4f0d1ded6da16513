import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { userFieldsSchema } from '../../../../domain/admin/schemas';
import type { Unit } from '../../../../domain/organisation/Unit';
import { hasRole } from '../../../../domain/organisation/User';
import {
  Button,
  Columns,
  ErrorNotice,
  FormChoiceField,
  FormTextField,
  Row,
  Section,
  showToast,
  useConfirmDiscard,
} from '../../../components/ui';
import { useSession } from '../../../context/SessionContext';
import { useNameSearch } from '../../../hooks/admin/useNameSearch';
import { useAddColleague } from '../../../hooks/admin/useSetUpCommands';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { buildUserListSearch } from '../../../repositories/organisation/userRepository';
import type { Colleague } from '../../../usecases/admin/setUpOrganisation';
import { useFieldErrors } from '../useFieldErrors';
import { usePersonFields } from '../users/usePersonFields';
import { UserRow } from '../users/UserRow';
import { StepFrame } from './StepFrame';

const colleagueSchema = userFieldsSchema.pick({
  displayName: true,
  email: true,
  role: true,
});

function useColleagueForm() {
  return useForm<Colleague>({
    resolver: zodResolver(colleagueSchema),
    defaultValues: { displayName: '', email: '', role: 'processor' },
  });
}

function ColleagueSection({
  unit,
  form,
}: {
  unit: Unit;
  form: ReturnType<typeof useColleagueForm>;
}) {
  const { t } = useTranslation('admin');
  const { control, handleSubmit, reset } = form;
  const fields = usePersonFields(useWatch({ control, name: 'role' }));
  const { mutate, isPending, error } = useAddColleague(unit);
  const formError = useFieldErrors(form, error);
  const addColleague = handleSubmit(colleague =>
    mutate(colleague, {
      onSuccess: () => {
        showToast(t('setUp.colleagues.added', { name: colleague.displayName }));
        reset();
      },
    }),
  );
  return (
    <Section>
      <Columns>
        <FormTextField control={control} {...fields.displayName} />
        <FormTextField control={control} {...fields.email} />
      </Columns>
      <FormChoiceField control={control} {...fields.role} />
      <ErrorNotice error={formError} />
      <Button
        variant="outline"
        icon="account-plus-outline"
        label={t('setUp.colleagues.add')}
        busy={isPending}
        onPress={addColleague}
      />
    </Section>
  );
}

function TeamSection({ siteId }: { siteId: string }) {
  const { t } = useTranslation(['admin', 'common']);
  const { items, hasMore, loadMore } = useNameSearch(
    buildUserListSearch([siteId], ''),
  );
  return (
    <Section flush title={t('setUp.colleagues.team')}>
      {items.map(user => (
        <UserRow key={user.id} user={user} />
      ))}
      {hasMore && loadMore && (
        <Button
          variant="text"
          label={t('common:list.loadMore')}
          onPress={loadMore}
        />
      )}
    </Section>
  );
}

export function ColleaguesStep({
  unit,
  onFinish,
}: {
  unit: Unit;
  onFinish(): void;
}) {
  const { t } = useTranslation('admin');
  const navigation = useAppNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isClerk = hasRole(useSession().user, 'clerk');
  const form = useColleagueForm();
  const { isDirty } = form.formState;
  async function finishSetUp(nextRoute?: 'RegisterMail') {
    if (isDirty && !(await confirmDiscard())) {
      return;
    }
    onFinish();
    if (nextRoute) {
      navigation.navigate(nextRoute);
    }
  }
  const footer = (
    <Row wrap>
      <Button
        grow={!isClerk}
        variant={isClerk ? 'outline' : 'filled'}
        label={t('setUp.finish')}
        onPress={() => finishSetUp()}
      />
      {isClerk && (
        <Button
          grow
          label={t('setUp.registerMail')}
          onPress={() => finishSetUp('RegisterMail')}
        />
      )}
    </Row>
  );
  return (
    <StepFrame step="colleagues" footer={footer}>
      <ColleagueSection unit={unit} form={form} />
      <TeamSection siteId={unit.siteId} />
    </StepFrame>
  );
}
