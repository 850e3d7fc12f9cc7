const defaultServerPort = '8080';

/** The preview's path when the dev server listens on `serverPort`. */
export function getPreviewPath(serverPort = defaultServerPort): string {
  return serverPort === defaultServerPort
    ? '/preview'
    : `/preview?serverPort=${serverPort}`;
}

/** The dev server's origin for the preview at `previewUrl`. */
export function getServerUrl(previewUrl: string): string {
  const url = new URL(previewUrl);
  url.port = url.searchParams.get('serverPort') ?? defaultServerPort;
  return url.origin;
}
