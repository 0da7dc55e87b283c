import { z } from 'zod';

const wholeNumber = (most, error) =>
  z.coerce.number({ error }).int({ error }).min(0, { error }).max(most, { error });

const proxy = z.union([
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
]);
const proxies = z
  .string()
  .transform((list) => list.split(',').map((each) => each.trim()))
  .refine((list) => z.array(proxy).safeParse(list).success, {
    error: 'must list the addresses or ranges of proxies, as in "10.0.0.0/8,loopback"',
  });

const environment = z.object({
  PORT: wholeNumber(65535, 'must be a whole number from 0 to 65535').default(4100),
  HOST: z.string().default('127.0.0.1'),
  RATE_LIMIT: wholeNumber(
    1e9,
    'must be a whole number of requests a minute, or 0 for no limit',
  ).default(600),
  TRUST_PROXY: proxies.optional(),
});

/** The settings in environment variables, of which an empty one is unset. Throws one line if any is bad. */
export const readSettings = (variables) => {
  const given = Object.entries(variables).filter(([, value]) => value?.trim());
  const { data, error } = environment.safeParse(Object.fromEntries(given));
  if (error) throw new Error(`${error.issues[0].path[0]} ${error.issues[0].message}.`);
  return {
    port: data.PORT,
    host: data.HOST,
    rateLimit: data.RATE_LIMIT,
    trustProxy: data.TRUST_PROXY,
  };
};
