import { formatUzs } from '@mohir-usta/common/amounts';
import { formatDateTime } from '@mohir-usta/common/dates';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { FraudFlag, InstallationReview } from '@/api/generated/types.gen';
import { FlagCard } from './FlagCard';
import { LocationClusterFlag } from './LocationClusterFlag';
import { SimilarPhotoFlag } from './SimilarPhotoFlag';

interface FraudFlagNoticeProps {
  flag: FraudFlag;
  installation: InstallationReview;
}

export function FraudFlagNotice({ flag, installation }: FraudFlagNoticeProps): ReactElement {
  const { t } = useTranslation();
  switch (flag.type) {
    case 'unlisted_serial':
      return (
        <FlagCard
          title={t('installations.flags.unlistedSerial.title')}
          evidence={t('installations.flags.unlistedSerial.evidence')}
        />
      );
    case 'factory_model_mismatch':
      return (
        <FlagCard
          title={t('installations.flags.factoryModel.title')}
          evidence={t('installations.flags.factoryModel.evidence', {
            factoryModelName: flag.factoryModelName,
            modelName: installation.modelName,
          })}
        />
      );
    case 'prefix_model_mismatch':
      return (
        <FlagCard
          title={t('installations.flags.prefixModel.title')}
          evidence={
            flag.prefixModelName === null
              ? t('installations.flags.prefixModel.unknownPrefix', { prefix: flag.expectedPrefix })
              : t('installations.flags.prefixModel.otherModel', { modelName: flag.prefixModelName })
          }
        />
      );
    case 'similar_photo':
      return <SimilarPhotoFlag matches={flag.matches} installation={installation} />;
    case 'location_cluster':
      return <LocationClusterFlag {...flag} />;
    case 'backdated_promo':
      return (
        <FlagCard
          title={t('installations.flags.backdatedPromo.title')}
          evidence={t('installations.flags.backdatedPromo.evidence', {
            submittedAt: formatDateTime(installation.submittedAt),
            receivedAt: formatDateTime(installation.receivedAt),
            amount: formatUzs(flag.extraBonusUzs),
          })}
        />
      );
  }
}
