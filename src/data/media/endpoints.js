// A 1 MB photo takes about three minutes at 50 kbit/s.
const UPLOAD_TIMEOUT_MS = 300_000;

/** @returns {Promise<import('../schema').SignedPhoto>} */
export function uploadPhoto(api, { photoId, file }) {
  const form = new FormData();
  form.append('id', photoId);
  form.append('file', file);
  return api.post('/media', form, {
    // Without it axios labels the body as URL-encoded, which Android's client refuses to send.
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: UPLOAD_TIMEOUT_MS,
  });
}
