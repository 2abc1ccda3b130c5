/** A one-pixel PNG, as the image picker returns it. */
export const PICKED_IMAGE = {
  uri: 'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
  mimeType: 'image/png',
};

export const buildSignedPhoto = id => ({
  id,
  url: `/media/${id}/full`,
  thumbnailUrl: `/media/${id}/thumbnail`,
  width: 1,
  height: 1,
});
