// The page's security policy forbids the code that zod would generate. This is
// imported before any schema is made.
import { z } from 'zod';

z.config({ jitless: true });
