/* On a wide window the page's body is the phone, so that dialogs stay in it. */

@media (min-width: 860px) {
  html {
    display: grid;
    place-items: center;
    background: rgb(var(--well));
    /* Keeps the body's own overflow from passing to the window. */
    overflow: hidden;
  }

  html body {
    --corner: 32px;
    width: 390px;
    height: min(844px, 100vh - 40px);
    margin-right: 380px;
    overflow: visible;
    border-radius: var(--corner);
    box-shadow:
      0 0 0 8px rgb(var(--scrim)),
      0 24px 60px rgb(var(--scrim) / 0.35);
    transform: translateZ(0);
  }

  #root,
  [aria-modal='true'] {
    overflow: hidden;
    border-radius: var(--corner);
  }
}

.dev-panel,
.system-sheet {
  padding: 20px;
  border-radius: 20px;
  background: rgb(var(--card));
  color: rgb(var(--ink));
  font:
    14px/1.4 Roboto,
    system-ui,
    sans-serif;
}

.dev-panel {
  position: absolute;
  inset: 0 auto 0 calc(100% + 40px);
  display: flex;
  flex-direction: column;
  gap: 14px;
  width: 340px;
  overflow-y: auto;
}

.system-sheet {
  position: fixed;
  inset: 12px 12px auto;
  z-index: 10000;
  width: auto;
  overflow-wrap: anywhere;
  box-shadow: 0 8px 40px rgb(var(--scrim) / 0.4);
}

.dev-panel h1 {
  font-size: 18px;
  font-weight: 700;
}

:is(.dev-panel, .system-sheet) h2 {
  color: rgb(var(--muted));
  font-size: 11px;
  font-weight: 600;
  letter-spacing: 0.05em;
  text-transform: uppercase;
}

:is(.dev-panel, .system-sheet) :is(button, select) {
  margin: 6px 6px 0 0;
  padding: 6px 12px;
  border: 1px solid rgb(var(--line));
  border-radius: 10px;
  background: rgb(var(--card));
  font-weight: 600;
}

.dev-panel button[aria-pressed='true'] {
  border-color: rgb(var(--brand));
  background: rgb(var(--tint));
  color: rgb(var(--action));
}

.dev-panel li {
  margin-top: 6px;
  padding: 6px 12px;
  border-radius: 10px;
  background: rgb(var(--well));
  overflow-wrap: anywhere;
}

.dev-panel small {
  color: rgb(var(--muted));
  font-size: 12px;
}

.dev-panel a {
  color: rgb(var(--action));
  text-decoration: underline;
}

.when-picker {
  padding: 14px 16px;
  border: 1.5px solid rgb(var(--line));
  border-radius: 12px;
  background: rgb(var(--card));
  color: rgb(var(--ink));
  color-scheme: light dark;
  font:
    600 16px Roboto,
    system-ui,
    sans-serif;
}
