import '@fontsource-variable/inter';
import type { ReactNode } from 'react';
import { Providers } from './Providers';
import './globals.css';

export default function RootLayout({ children }: { children: ReactNode }): ReactNode {
  return (
    <html lang="uz">
      <body>
        <Providers>{children}</Providers>
      </body>
    </html>
  );
}
