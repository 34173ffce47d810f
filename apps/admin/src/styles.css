/* What every page starts from, and the two looks that many elements share. */
@tailwind base;
@tailwind components;
@tailwind utilities;

@layer base {
  html {
    @apply accent-action;
    color-scheme: light dark;
  }

  body {
    @apply break-words bg-page text-secondary text-ink antialiased;
  }

  :focus-visible {
    @apply outline outline-2 outline-offset-1 outline-action;
  }
}

@layer components {
  .control {
    @apply min-h-10 rounded-control border border-muted/40 bg-card px-3 py-2 text-ink placeholder:text-muted focus-visible:-outline-offset-1 aria-[invalid=true]:border-danger aria-[invalid=true]:outline-danger;
  }

  .control[readonly] {
    @apply bg-well text-muted;
  }

  .link {
    @apply font-semibold text-action hover:underline;
  }
}

/* Ionicons' drawings expect these. */
.ionicon {
  fill: currentColor;
  stroke: currentColor;
}

.ionicon-fill-none {
  fill: none;
}

.ionicon-stroke-width {
  stroke-width: 36px;
}
