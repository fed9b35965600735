import { isAxiosError, type AxiosResponse } from 'axios';

/** A download's error body arrives as a Blob; this restores the JSON that holds its code. */
async function rethrowWithJsonBody(error: unknown): Promise<never> {
  const response = isAxiosError(error) ? error.response : undefined;
  if (response?.data instanceof Blob && response.data.type.includes('json')) {
    response.data = JSON.parse(await response.data.text());
  }
  throw error;
}

/** Saves the response of a generated download request under the server's file name. */
export async function downloadFile(
  request: Promise<AxiosResponse<Blob>>,
): Promise<AxiosResponse<Blob>> {
  const response = await request.catch(rethrowWithJsonBody);
  const link = document.createElement('a');
  link.href = URL.createObjectURL(response.data);
  link.download = /filename="?([^";]+)/.exec(response.headers['content-disposition'])?.[1] ?? '';
  link.click();
  URL.revokeObjectURL(link.href);
  return response;
}
