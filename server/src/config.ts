import { z } from 'zod';

const rateSchema = z.coerce.number().min(0).max(1);
const countSchema = z.coerce.number().int().min(0);

const configSchema = z.object({
  PORT: countSchema.default(4000),
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  DATABASE_POOL_SIZE: countSchema.min(2).default(20),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }),
  SIGNING_SECRET: z.string().min(32),
  MEDIA_DIRECTORY: z.string().min(1),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().min(3),
  CONTACT_EMAIL: z.email(),
  JANUS_URL: z.url({ protocol: /^wss?$/ }).optional(),
  JANUS_API_SECRET: z.string().min(16).optional(),
  /** The address at which Janus reaches this node, to send it the packets of a still frame. */
  NODE_PRIVATE_ADDRESS: z.ipv4().default('127.0.0.1'),
  TURN_URLS: z
    .string()
    .transform((value) => value.split(',').map((url) => url.trim()))
    .pipe(z.array(z.string().regex(/^turns?:\S+$/)))
    .optional(),
  TURN_SECRET: z.string().min(16).optional(),
  CURRENCY: z
    .string()
    .regex(/^[A-Z]{3}$/)
    .default('USD'),
  STORE_FEE_RATE: rateSchema.default(0.3),
  CARD_FEE_RATE: rateSchema.default(0.03),
  COMMISSION_RATE: rateSchema.default(0.2),
  DELIVERY_FEE_CENTS: countSchema.default(800),
  SIGN_IN_CODES_PER_IP_PER_HOUR: countSchema.min(1).default(30),
  TRUSTED_PROXY_COUNT: countSchema.default(0),
  RUN_JOB_WORKER: z.stringbool().default(true),
  METRICS_PORT: countSchema.optional(),
  METRICS_HOST: z.string().default('127.0.0.1'),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
});

export type Config = z.infer<typeof configSchema>;

export function parseConfig(environment: Record<string, string | undefined>): Config {
  const result = configSchema.safeParse(environment);
  if (!result.success) {
    throw new Error(`Invalid configuration:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}
