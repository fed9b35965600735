@import 'tailwindcss';
@config '../../tailwind.config.ts';

@theme {
  --font-sans: 'Inter Variable', system-ui, sans-serif;
  --text-base: 0.9375rem;
  --text-sm: 0.8125rem;
  --radius-control: 0.875rem;
}

@layer base {
  *,
  ::before,
  ::after {
    @apply border-border;
  }
  body {
    @apply bg-page text-base text-text antialiased;
  }
  button:enabled,
  select:enabled {
    @apply cursor-pointer;
  }
  :focus-visible {
    @apply outline-2 outline-offset-2 outline-primary;
  }
}
