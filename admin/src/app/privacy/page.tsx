'use client';

import { POLICY_SECTION_NAMES, type PolicySectionName } from '@mohir-usta/common/privacyPolicy';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Brand } from '@/components/Brand';
import { Card } from '@/components/Card';
import { DocumentTitle } from '@/components/DocumentTitle';

function PolicySection({ name }: { name: PolicySectionName }): ReactNode {
  const { t } = useTranslation();
  const { title, items } = t(`support.privacyPolicy.sections.${name}`, { returnObjects: true });
  const List = name === 'deletion' ? 'ol' : 'ul';
  return (
    <Card id={name} className="scroll-mt-4 p-5 target:border-accent sm:p-6">
      <h2 className="mb-3 text-lg font-extrabold text-primary">{title}</h2>
      <List
        className={clsx(
          'space-y-2 pl-5 marker:font-semibold marker:text-accent-text',
          List === 'ol' ? 'list-decimal' : 'list-disc',
        )}
      >
        {items.map((item) => (
          <li key={item}>{item}</li>
        ))}
      </List>
    </Card>
  );
}

/** Public: the app stores link to this page, and to `#deletion` for the deletion steps. */
export default function PrivacyPage(): ReactNode {
  const { t } = useTranslation();
  const title = t('support.privacyPolicy.title');
  return (
    <>
      <DocumentTitle title={title} />
      <header className="bg-linear-to-br from-primary-light to-primary text-on-primary">
        <div className="mx-auto flex max-w-3xl flex-col gap-4 px-4 py-8 sm:py-12">
          <Brand />
          <h1 className="mt-2 text-3xl font-extrabold tracking-tight sm:text-4xl">{title}</h1>
          <p className="text-on-primary-muted">{t('support.privacyPolicy.introduction')}</p>
          <nav aria-label={t('support.policyContents')} className="flex flex-wrap gap-2">
            {POLICY_SECTION_NAMES.map((name) => (
              <a
                key={name}
                href={`#${name}`}
                className="rounded-full bg-on-primary-fill px-3.5 py-2 text-sm font-semibold outline-on-primary hover:underline"
              >
                {t(`support.privacyPolicy.sections.${name}.title`)}
              </a>
            ))}
          </nav>
        </div>
      </header>
      <main className="mx-auto flex max-w-3xl flex-col gap-4 px-4 py-6">
        {POLICY_SECTION_NAMES.map((name) => (
          <PolicySection key={name} name={name} />
        ))}
      </main>
    </>
  );
}
