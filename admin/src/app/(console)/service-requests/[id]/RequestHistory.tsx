import type { Tone } from '@mohir-usta/common/colors';
import { formatDateTime } from '@mohir-usta/common/dates';
import { formatInstallerName } from '@mohir-usta/common/names';
import { clsx } from 'clsx';
import { Ban, Check, Pencil, Plus, Undo2, Wallet, Wrench, X, type LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ServiceRequestEvent } from '@/api/generated/types.gen';
import { Card } from '@/components/Card';
import { Section } from '@/components/Section';
import { TONE_CLASSES } from '@/components/toneClasses';

const MARKERS: Record<ServiceRequestEvent['type'], { Icon: LucideIcon; tone: Tone }> = {
  created: { Icon: Plus, tone: 'accent' },
  updated: { Icon: Pencil, tone: 'neutral' },
  taken: { Icon: Wrench, tone: 'info' },
  released: { Icon: Undo2, tone: 'pending' },
  completed: { Icon: Check, tone: 'success' },
  cancelled: { Icon: Ban, tone: 'danger' },
  fee_approved: { Icon: Wallet, tone: 'success' },
  fee_declined: { Icon: X, tone: 'danger' },
};

export function RequestHistory({ events }: { events: ServiceRequestEvent[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('service.history')}>
      <Card className="p-4">
        <ol>
          {events.map(({ id, type, actorName, reason, createdAt }) => {
            const { Icon, tone } = MARKERS[type];
            return (
              <li key={id} className="group flex gap-3">
                <div className="flex flex-col items-center">
                  <span
                    className={clsx(
                      'grid size-8 place-items-center rounded-full',
                      TONE_CLASSES[tone],
                    )}
                  >
                    <Icon size={16} />
                  </span>
                  <span className="w-0.5 flex-1 bg-border group-last:hidden" />
                </div>
                <div className="min-w-0 pb-4 wrap-anywhere group-last:pb-0">
                  <p className="font-semibold">{t(`service.events.${type}`)}</p>
                  <p className="text-sm text-text-secondary">
                    {formatInstallerName(actorName)} · {formatDateTime(createdAt)}
                  </p>
                  {reason && <p className="mt-1">{reason}</p>}
                </div>
              </li>
            );
          })}
        </ol>
      </Card>
    </Section>
  );
}
