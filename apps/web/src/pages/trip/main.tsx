// The shared trip's page, at /t/TOKEN.
import { Masthead } from '../../components/Masthead';
import { inPageLanguage } from '../../language';
import { showPage } from '../../show-page';

showPage(
  inPageLanguage({ es: 'Viaje compartido', en: 'Shared trip' }),
  <Masthead />
);
