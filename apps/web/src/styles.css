/* What every page starts from. */
@tailwind base;
@tailwind utilities;

@layer base {
  html {
    color-scheme: light dark;
  }

  body {
    @apply break-words bg-page text-body text-ink antialiased;
  }

  :focus-visible {
    @apply outline outline-2 outline-offset-2 outline-action;
  }
}
