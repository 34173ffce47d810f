// The card page, at /pay/card#ID. The app opens it in its in-app browser.
import { showPage } from '../../show-page';
import { CardPage } from './CardPage';
import { openSecureForm } from './secure-form';
import { WORDS } from './words';

const opening = openSecureForm(location.hash.slice(1)).catch(
  () => 'unavailable' as const
);
showPage(WORDS.page, <CardPage opening={opening} />);
