// Who is signed in, and in which language. Every tab shares it.
import type { Lang } from '@ohtli/contract';
import type { Operator } from '@ohtli/contract/console';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

interface OperatorSession {
  token: string | null;
  operator: Operator | null;
  language: Lang;
}

const SIGNED_OUT = { token: null, operator: null };

export const useOperatorSession = create(
  persist<OperatorSession>(
    () => ({
      ...SIGNED_OUT,
      language: navigator.language.startsWith('en') ? 'en' : 'es',
    }),
    { name: 'ohtli-console' }
  )
);

addEventListener('storage', () => void useOperatorSession.persist.rehydrate());

export const forgetSession = () => useOperatorSession.setState(SIGNED_OUT);
