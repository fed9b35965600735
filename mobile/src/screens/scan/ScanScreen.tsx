import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { Photo } from '../../components/photos/Photo';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { StateView } from '../../components/StateView';
import { useAppNavigation } from '../../navigation/routes';
import { useAccount } from '../../store/accountContext';
import { useScanDraft } from '../../store/submissions/submissionHooks';
import { DiscardButton } from '../installations/DiscardButton';
import { SerialScanner } from './SerialScanner';

export function ScanScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { scanDraft } = useAccount();
  const { serial, photoNames } = useScanDraft();
  const [photoName] = photoNames;

  async function startDraft(scannedSerial?: string): Promise<void> {
    await scanDraft.resetDraft(scannedSerial);
    navigation.navigate('ScanForm');
  }

  // A new scan would replace the draft, so one with photos must be finished or discarded first.
  if (!photoName) return <SerialScanner onSerial={startDraft} onManualEntry={startDraft} />;
  return (
    <Screen title={t('scan.title')}>
      <ScrollBody>
        <StateView subject="edit-note" title={t('scan.draft.title')} text={t('scan.draft.text')}>
          <RowGroup>
            <ListRow
              title={serial || t('scan.form.title')}
              subtitle={t('scan.draft.photoCount', { count: photoNames.length })}
              leading={<Photo photo={{ photoName }} style={{ width: 44, height: 44 }} />}
            />
          </RowGroup>
          <Button label={t('scan.draft.resume')} onPress={() => navigation.navigate('ScanForm')} />
          <DiscardButton onDiscard={scanDraft.resetDraft} />
        </StateView>
      </ScrollBody>
    </Screen>
  );
}
