// npm run -s dev:model [-- MODE]
import { z } from 'zod';
import { serveModel } from './modelServer';
import { createSampleModel, MODES } from './sampleModel';

const settings = z
  .object({
    mode: z.enum(MODES).default('sample'),
    PORT: z.coerce.number().int().min(0).max(65535).default(4010),
  })
  .safeParse({ mode: process.argv[2], PORT: process.env.PORT || undefined });

if (!settings.success) {
  console.error(z.prettifyError(settings.error));
  process.exit(1);
}

const { baseUrl } = await serveModel(
  createSampleModel({ mode: settings.data.mode }),
  settings.data.PORT,
);
console.log(`The sample model is at ${baseUrl}`);
