// Deleting an account without the app, at /delete-account.
import { showPage } from '../../show-page';
import { DeletionPage } from './DeletionPage';
import { WORDS } from './words';

showPage(WORDS.title, <DeletionPage />);
