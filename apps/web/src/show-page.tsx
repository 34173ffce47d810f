// Every page's entry point ends here.
import './styles.css';
import { StrictMode, type ReactNode } from 'react';
import { createRoot } from 'react-dom/client';
import { LOGO_URL } from './components/Masthead';
import { language } from './language';

export function showPage(title: string, page: ReactNode): void {
  document.documentElement.lang = language;
  document.title = `${title} · Ohtli`;
  createRoot(document.body.appendChild(document.createElement('div'))).render(
    <StrictMode>
      <link rel="icon" href={LOGO_URL} />
      {page}
    </StrictMode>
  );
}
