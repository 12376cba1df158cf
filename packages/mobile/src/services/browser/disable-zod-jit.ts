import { z } from 'zod';

// The Content Security Policy forbids `eval`, which zod tries when it builds a schema. Entry points
// import this module first.
z.config({ jitless: true });
