/** Runs in the page. Returns a JPEG of layered hills as base64. */
function drawLandscape(hue) {
  const canvas = Object.assign(document.createElement('canvas'), { width: 1200, height: 900 });
  const context = canvas.getContext('2d');
  context.fillStyle = `hsl(${hue} 60% 78%)`;
  context.fillRect(0, 0, 1200, 900);
  [60, 42, 24].forEach((lightness, index) => {
    const top = 380 + index * 160;
    const bend = index % 2 ? 260 : -260;
    context.fillStyle = `hsl(${hue} 35% ${lightness}%)`;
    context.fill(new Path2D(`M0 ${top}C400 ${top + bend} 800 ${top - bend} 1200 ${top}V900H0Z`));
  });
  return canvas.toDataURL('image/jpeg').split(',')[1];
}

/** Adds `count` different photos through the picker that the button `labelKey` opens. */
export async function pickPhotos(phone, count, labelKey = 'photos.addPhotos') {
  const files = await Promise.all(
    Array.from({ length: count }, async (_, index) => ({
      name: `photo-${index}.jpg`,
      mimeType: 'image/jpeg',
      buffer: Buffer.from(await phone.page.evaluate(drawLandscape, 210 - index * 55), 'base64'),
    })),
  );
  await phone.pressButton(phone.t(labelKey));
  await phone.chooseFiles(() => phone.pressButton(phone.t('photos.chooseFromLibrary')), files);
}

/** Waits until a `PhotoPickerField` shows its photo with this one-based `number`. */
export const waitForPickedPhoto = (phone, number) =>
  phone.getByRole('button', phone.t('photos.removeNumberedPhoto', { number })).waitFor();
