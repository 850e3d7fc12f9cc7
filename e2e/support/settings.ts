/** The dev server's port. Metro takes the next one. */
export const serverPort = Number(process.env.E2E_PORT ?? 8090);
export const metroPort = serverPort + 1;
export const serverUrl = `http://127.0.0.1:${serverPort}`;
export const metroUrl = `http://127.0.0.1:${metroPort}`;

export const databaseName = `witmark_e2e_${serverPort}`;

/** The URL of the database `name` on the server of DATABASE_URL. */
export function getDatabaseUrl(name: string): string {
  const url = new URL(
    process.env.DATABASE_URL ??
      'postgres://postgres@127.0.0.1:5432?sslmode=disable',
  );
  url.pathname = name;
  return url.href;
}
