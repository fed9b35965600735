import type { Tone } from '@mohir-usta/common/colors';
import type { PolicySectionName } from '@mohir-usta/common/privacyPolicy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconName } from '../../components/Icon';
import { TextSection } from './TextSection';

const SECTION_ICONS: Record<PolicySectionName, IconName> = {
  collection: 'badge',
  purposes: 'task-alt',
  recipients: 'visibility',
  protection: 'lock',
  choices: 'tune',
  deletion: 'person-remove',
  erasedData: 'delete-outline',
  retainedData: 'inventory-2',
};

export function PolicySection({ name, tone }: { name: PolicySectionName; tone?: Tone }): ReactNode {
  const { t } = useTranslation();
  return (
    <TextSection
      icon={SECTION_ICONS[name]}
      tone={tone}
      isNumbered={name === 'deletion'}
      {...t(`more.privacyPolicy.sections.${name}`, { returnObjects: true })}
    />
  );
}
