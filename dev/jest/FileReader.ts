/** The part of React Native's FileReader that the app uses. Node has none. */
export class FileReader {
  result: string | null = null;
  onload?: () => void;

  async readAsDataURL(blob: Blob): Promise<void> {
    const bytes = Buffer.from(await new Response(blob).arrayBuffer());
    const mediaType = blob.type || 'application/octet-stream';
    this.result = `data:${mediaType};base64,${bytes.toString('base64')}`;
    this.onload?.();
  }
}
