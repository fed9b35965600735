import { ClipboardCheck, CreditCard, Wrench } from 'lucide-react';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSignIn } from '@/api/auth';
import { Brand } from '../Brand';
import { Button } from '../Button';
import { DocumentTitle } from '../DocumentTitle';
import { Form } from '../form/Form';
import { PhoneField } from '../form/PhoneField';
import { TextField } from '../form/TextField';

const FEATURES = [
  { name: 'review', icon: ClipboardCheck },
  { name: 'finance', icon: CreditCard },
  { name: 'service', icon: Wrench },
] as const;

export function SignInPage(): ReactNode {
  const { t } = useTranslation();
  const signIn = useSignIn();
  const form = useForm({ defaultValues: { phone: '', password: '' } });
  return (
    <main className="grid min-h-screen place-items-center p-6">
      <DocumentTitle title={t('shell.signIn.submit')} />
      <div className="grid w-full max-w-4xl overflow-hidden rounded-3xl border bg-card shadow-xl md:grid-cols-2">
        <div className="flex flex-col gap-8 bg-primary bg-linear-to-br from-primary-light to-primary p-10 text-on-primary">
          <Brand />
          <p className="text-3xl font-extrabold tracking-tight">{t('shell.signIn.headline')}</p>
          <ul className="flex flex-col gap-3">
            {FEATURES.map(({ name, icon: Icon }) => (
              <li
                key={name}
                className="flex items-center gap-3 rounded-control bg-on-primary/10 p-3.5 font-semibold"
              >
                <Icon size={20} className="text-accent-light" />
                {t(`shell.signIn.features.${name}`)}
              </li>
            ))}
          </ul>
        </div>
        <div className="self-center p-10">
          <h1 className="text-2xl font-extrabold tracking-tight text-primary">
            {t('shell.signIn.title')}
          </h1>
          <p className="mt-1 mb-6 text-text-secondary">{t('shell.signIn.text')}</p>
          <Form
            form={form}
            onSubmit={signIn.mutateAsync}
            actions={
              <Button type="submit" size="large" className="flex-1" isBusy={signIn.isPending}>
                {t('shell.signIn.submit')}
              </Button>
            }
          >
            <PhoneField autoFocus name="phone" label={t('general.phone')} autoComplete="username" />
            <TextField
              name="password"
              type="password"
              label={t('shell.signIn.password')}
              autoComplete="current-password"
            />
          </Form>
        </div>
      </div>
    </main>
  );
}
