import { Award, Pencil } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStatusRules } from '@/api/statusRules';
import { Button } from '@/components/Button';
import { QueryContent } from '@/components/QueryContent';
import { Section } from '@/components/Section';
import { StatCard } from '@/components/StatCard';
import { StatusRulesDialog } from './StatusRulesDialog';

export function StatusRulesSection(): ReactNode {
  const { t } = useTranslation();
  const query = useStatusRules();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <Section
      title={t('statusRules.title')}
      text={t('statusRules.text')}
      actions={
        <Button variant="outline" icon={Pencil} onClick={() => setIsEditing(true)}>
          {t('statusRules.edit')}
        </Button>
      }
    >
      <QueryContent query={query}>
        {(rules) => (
          <div className="grid grid-cols-3 gap-4">
            {rules.map(({ level, minConfirmed, bonusMultiplierPct }) => (
              <StatCard
                key={level}
                icon={Award}
                tone={level}
                label={t(`statusLevel.${level}`)}
                value={`+${bonusMultiplierPct}%`}
                caption={t('statusRules.threshold', { count: minConfirmed })}
              />
            ))}
            {isEditing && <StatusRulesDialog rules={rules} onClose={() => setIsEditing(false)} />}
          </div>
        )}
      </QueryContent>
    </Section>
  );
}
