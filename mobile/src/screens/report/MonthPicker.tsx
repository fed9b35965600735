import { formatMonth, shiftMonth } from '@mohir-usta/common/dates';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { OptionRow } from '../../components/OptionRow';
import { RowGroup } from '../../components/RowGroup';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { layout } from '../../constants/layout';

/** Months are `YYYY-MM`, so they compare as strings. */
interface MonthPickerProps {
  firstMonth: string;
  lastMonth: string;
  selectedMonth: string;
  onSelect(month: string): void;
}

function listMonthsDescending(firstMonth: string, lastMonth: string): string[] {
  const months = [lastMonth];
  for (let month = shiftMonth(lastMonth, -1); month >= firstMonth; month = shiftMonth(month, -1)) {
    months.push(month);
  }
  return months;
}

export function MonthPicker({
  firstMonth,
  lastMonth,
  selectedMonth,
  onSelect,
}: MonthPickerProps): ReactNode {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectMonth(month: string): void {
    setIsSheetOpen(false);
    onSelect(month);
  }

  return (
    <Card style={styles.card}>
      <IconButton
        icon="chevron-left"
        label={t('program.report.previousMonth')}
        isDisabled={selectedMonth <= firstMonth}
        onPress={() => onSelect(shiftMonth(selectedMonth, -1))}
      />
      <Touchable
        accessibilityHint={t('program.report.chooseMonth')}
        onPress={() => setIsSheetOpen(true)}
        style={[layout.centered, styles.month]}
      >
        <Text variant="button">{formatMonth(selectedMonth)}</Text>
        <Icon name="arrow-drop-down" color="textSecondary" />
      </Touchable>
      <IconButton
        icon="chevron-right"
        label={t('program.report.nextMonth')}
        isDisabled={selectedMonth >= lastMonth}
        onPress={() => onSelect(shiftMonth(selectedMonth, 1))}
      />
      {isSheetOpen && (
        <Sheet title={t('program.report.chooseMonth')} onClose={() => setIsSheetOpen(false)}>
          <RowGroup>
            {listMonthsDescending(firstMonth, lastMonth).map((month) => (
              <OptionRow
                key={month}
                title={formatMonth(month)}
                isSelected={month === selectedMonth}
                onSelect={() => selectMonth(month)}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', padding: 1 },
  month: { flex: 1, flexDirection: 'row' },
});
