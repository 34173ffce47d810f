/* What every page starts from. */
@tailwind base;
@tailwind utilities;

@layer base {
  html {
    color-scheme: light dark;
  }

  body {
    @apply break-words bg-page text-body text-ink antialiased;
    font-family:
      -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, sans-serif;
  }

  :focus-visible {
    @apply outline outline-2 outline-offset-2 outline-action;
  }
}
