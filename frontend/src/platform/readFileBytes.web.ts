/** On the web, `fileUri` is an object URL. */
export async function readFileBytes(fileUri: string): Promise<ArrayBuffer> {
  const response = await fetch(fileUri);
  return response.arrayBuffer();
}
