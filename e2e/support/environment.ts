const basePort = Number(process.env.E2E_PORT ?? 5200);

export const previewPort = basePort + 4;
export const apiUrl = `http://127.0.0.1:${basePort}`;
export const controlUrl = `http://127.0.0.1:${basePort + 1}`;
export const previewUrl = `http://127.0.0.1:${previewPort}`;

function getDatabaseUrl(): string {
  const url = new URL(process.env.DATABASE_URL ?? 'postgresql://postgres@127.0.0.1/joulebook_dev');
  url.pathname += '_e2e';
  return url.href;
}

/** Each test erases all data, so the stack has its own ports, database and Redis namespace. */
export const serverEnvironment = {
  DEV_PORT: String(basePort),
  DEV_LAN: '0',
  DATABASE_URL: getDatabaseUrl(),
  REDIS_NAMESPACE: `${process.env.REDIS_NAMESPACE ?? 'joulebook_dev'}_e2e`,
};
