import { colors } from '@mohir-usta/common/colors';
import { formatPhone } from '@mohir-usta/common/phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { TakenServiceRequest } from '../../api/generated/types.gen';
import { Icon } from '../../components/Icon';
import { RowGroup } from '../../components/RowGroup';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { layout, MIN_TOUCH_SIZE, radii, spacing } from '../../constants/layout';
import { useToast } from '../../hooks/useToast';
import { useDependencies } from '../../services/dependencies';

function PhoneRow({ label, phone }: { label: string; phone: string }): ReactNode {
  const { t } = useTranslation();
  const { linkOpener } = useDependencies();
  const showToast = useToast();

  function callPhone(): void {
    linkOpener
      .openUrl(`tel:${phone}`)
      .catch(() =>
        showToast({ tone: 'danger', title: t('service.callFailed'), text: formatPhone(phone) }),
      );
  }

  return (
    <View style={[layout.row, styles.row]}>
      <View style={layout.fill}>
        <Text variant="caption" color="textSecondary">
          {label}
        </Text>
        <Text selectable variant="bodyStrong">
          {formatPhone(phone)}
        </Text>
      </View>
      <Touchable
        aria-label={t('service.call', { label })}
        onPress={callPhone}
        style={[layout.centered, styles.callButton]}
      >
        <Icon name="call" color="success" />
      </Touchable>
    </View>
  );
}

export function CustomerContacts({ request }: { request: TakenServiceRequest }): ReactNode {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <PhoneRow label={request.customerName} phone={request.customerPhone} />
      {request.backupPhone !== null && (
        <PhoneRow label={t('service.backupPhone')} phone={request.backupPhone} />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  callButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.successTint,
  },
});
