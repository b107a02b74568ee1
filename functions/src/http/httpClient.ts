export type HttpClient = object;

export function createHttpClient(options: { allowedPrivateAddresses: string[] }): HttpClient {
  return options;
}
