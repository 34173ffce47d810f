// The text message that carries a sign-in code.
import type { Bilingual } from '@ohtli/contract';

export const signInText = (code: string): Bilingual => ({
  es: `Tu código de Ohtli: ${code}. No lo compartas con nadie.`,
  en: `Your Ohtli code: ${code}. Don't share it with anyone.`,
});
