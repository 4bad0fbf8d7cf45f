import { z } from 'zod';

// Zod would try to compile each schema as it is defined, which the content security policy forbids.
z.config({ jitless: true });
