import { type Device, createDevice } from './device';

export const INSTALL_ID = '3f0c9f0e-6a4f-4c53-9d55-0d1c1f6a7b21';

export function createErrorResponse(status: number, code: string, attr: string | null = null) {
  return { status, data: { type: 'client_error', errors: [{ code, detail: code, attr }] } };
}

/** Returns a device whose server accepts installs, uploads and deletions. A token is `token-<installId>`. */
export function createInstalledDevice(storedData: Record<string, unknown> = {}): Device {
  const device = createDevice({ settings: { installId: INSTALL_ID }, ...storedData });
  const { setHandler } = device.server;
  setHandler('POST /installs', ({ body }) => ({ data: { accessToken: `token-${body.installId}` } }));
  setHandler('POST /correct', () => ({ data: { aiTranscript: 'N kre bai kaza' } }));
  setHandler('POST /feedback', () => ({ status: 201 }));
  setHandler('POST /messages', () => ({ status: 201 }));
  setHandler('DELETE /clips/*', () => ({ status: 204 }));
  return device;
}

/** Returns the fields of each POST /feedback, whether it was JSON or multipart. */
export function getFeedbackUploads({ server }: Device) {
  return server
    .getBodies('POST /feedback')
    .map((body) => (body instanceof FormData ? Object.fromEntries(body.entries()) : body));
}

/** Returns the records of the collection `storeName` that are written to storage. */
export function getStoredRecords({ storage }: Device, storeName: string) {
  return [...storage.rows]
    .filter(([key]) => key.startsWith(`${storeName}/`))
    .map(([, row]) => JSON.parse(row).data);
}
