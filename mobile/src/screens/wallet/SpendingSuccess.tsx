import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { StateView } from '../../components/StateView';
import { useOpenTab } from '../../navigation/useOpenTab';
import { useDependencies } from '../../services/dependencies';

interface SpendingSuccessProps {
  title: string;
  text: string;
  /** The row of the created payout or gift order. */
  children: ReactNode;
}

export function SpendingSuccess({ title, text, children }: SpendingSuccessProps): ReactNode {
  const { t } = useTranslation();
  const { haptics } = useDependencies();
  const openTab = useOpenTab();

  useEffect(() => {
    haptics.signalSuccess();
  }, [haptics]);

  return (
    <Screen footer={<Button label={t('wallet.openWallet')} onPress={() => openTab('Wallet')} />}>
      <ScrollBody>
        <StateView subject="check-circle" tone="success" title={title} text={text}>
          <RowGroup>{children}</RowGroup>
        </StateView>
      </ScrollBody>
    </Screen>
  );
}
