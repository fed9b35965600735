import { formatDate } from '@mohir-usta/common/dates';
import { formatPhone } from '@mohir-usta/common/phone';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useUpdateProfile } from '../../api/currentUser';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { FullNameField } from '../../components/form/FullNameField';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { SupportButton } from '../../components/SupportButton';
import { Text } from '../../components/Text';
import { UnsavedChangesGuard } from '../../components/UnsavedChangesGuard';
import { ValueRow } from '../../components/ValueRow';
import { useToast } from '../../hooks/useToast';
import type { AppScreenProps } from '../../navigation/routes';
import { useCurrentUser } from '../../store/accountContext';

export function ProfileScreen({ navigation }: AppScreenProps<'Profile'>): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const { fullName, phone, regionName, createdAt } = useCurrentUser();
  const { mutate, error, isPending, isSuccess } = useUpdateProfile();
  const { control, handleSubmit, formState } = useForm({ defaultValues: { fullName } });

  const saveProfile = handleSubmit((values) =>
    mutate(values, {
      onSuccess() {
        showToast({ title: t('more.profile.saved') });
        navigation.goBack();
      },
    }),
  );

  return (
    <Screen
      title={t('more.profile.title')}
      footer={<Button label={t('general.save')} isBusy={isPending} onPress={saveProfile} />}
    >
      <ScrollBody>
        <FullNameField control={control} name="fullName" />
        <ErrorNotice error={error} />
        <RowGroup>
          <ValueRow label={t('auth.phone')} value={formatPhone(phone)} />
          <ValueRow label={t('auth.region')} value={regionName} />
          <ValueRow label={t('more.profile.memberSince')} value={formatDate(createdAt)} />
        </RowGroup>
        <Text variant="caption" color="textSecondary">
          {t('more.profile.readOnlyHint')}
        </Text>
        <SupportButton />
      </ScrollBody>
      <UnsavedChangesGuard hasChanges={formState.isDirty && !isPending && !isSuccess} />
    </Screen>
  );
}
