import { EyeOff, Pencil, Send } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { AdminNewsSummary } from '@/api/generated/types.gen';
import { useChangePublication, type PublicationAction } from '@/api/news';
import { ConfirmDialog } from '@/components/dialogs/ConfirmDialog';
import { IconButton } from '@/components/IconButton';

export function NewsActions({
  item,
  onEdit,
}: {
  item: AdminNewsSummary;
  onEdit(): void;
}): ReactNode {
  const { t } = useTranslation();
  const { mutateAsync: changePublication } = useChangePublication(item.id);
  const [chosenAction, setChosenAction] = useState<PublicationAction | null>(null);
  const availableAction = item.state === 'draft' ? 'publish' : 'unpublish';
  return (
    <>
      <IconButton icon={Pencil} label={t('general.edit')} onClick={onEdit} />
      <IconButton
        icon={availableAction === 'publish' ? Send : EyeOff}
        label={t(`news.${availableAction}.action`)}
        onClick={() => setChosenAction(availableAction)}
      />
      {chosenAction && (
        <ConfirmDialog
          isDestructive={chosenAction === 'unpublish'}
          title={t(`news.${chosenAction}.title`)}
          text={t(`news.${chosenAction}.text`, { title: item.title })}
          submitLabel={t(`news.${chosenAction}.action`)}
          successText={t(`news.${chosenAction}.done`)}
          onSubmit={() => changePublication(chosenAction)}
          onClose={() => setChosenAction(null)}
        />
      )}
    </>
  );
}
