import { z } from 'zod';

const environment = z.object({
  PORT: z.coerce.number().int().min(0).max(65535).default(4100),
  HOST: z.string().min(1).default('127.0.0.1'),
  RATE_LIMIT: z.coerce.number().int().min(0).default(600),
  TRUST_PROXY: z.string().optional(),
});

export const readSettings = (variables) => {
  const { data, error } = environment.safeParse(variables);
  if (error) throw new Error(z.prettifyError(error));
  return {
    port: data.PORT,
    host: data.HOST,
    rateLimit: data.RATE_LIMIT,
    trustProxy: data.TRUST_PROXY,
  };
};
