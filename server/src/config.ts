import { z } from 'zod';

const GOOGLE_ISSUERS = 'https://accounts.google.com,accounts.google.com';

const listOf = (text: string): string[] => text.split(/[\s,]+/).filter(Boolean);
const whole = z.coerce.number().int().min(0);

const configSchema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: whole.max(65_535).default(8787),
  DATA_DIR: z.string().default('server/data'),
  DATABASE_URL: z.string().optional(),
  GOOGLE_CLIENT_IDS: z.string().default('').transform(listOf),
  GOOGLE_ISSUERS: z.string().default(GOOGLE_ISSUERS).transform(listOf),
  GOOGLE_KEYS_URL: z.url().default('https://www.googleapis.com/oauth2/v3/certs'),
  TRUSTED_PROXIES: z.string().default('').transform(listOf),
  REQUESTS_PER_ADDRESS: whole.min(1).default(12_000),
  REQUESTS_PER_ACCOUNT: whole.min(1).default(1200),
  MEGABYTES_PER_ACCOUNT: whole.min(1).default(500),
});

export type Config = z.infer<typeof configSchema>;

/** An empty variable counts as unset. */
export function readConfig(environment: Record<string, string | undefined>): Config {
  const set = Object.entries(environment).filter(([, value]) => value);
  const result = configSchema.safeParse(Object.fromEntries(set));
  if (!result.success) throw new Error(`A setting is wrong.\n${z.prettifyError(result.error)}`);
  return result.data;
}
