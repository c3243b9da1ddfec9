const MAX_PHOTO_SIDE = 1600;

/** Opens the browser's file dialog and resolves as the phone's pickers do. */
export async function pickFile(accept, convertFile = file => file) {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept,
  });
  await new Promise(resolve => {
    input.onchange = resolve;
    input.oncancel = resolve;
    input.click();
  });
  if (input.files.length === 0) {
    return {status: 'cancelled'};
  }
  const file = await convertFile(input.files[0]);
  const {name, type, size} = file;
  return {
    status: 'picked',
    file: {uri: URL.createObjectURL(file), name, type, size},
  };
}

export async function resizePhoto(file, {isLossless} = {}) {
  const bitmap = await createImageBitmap(file);
  const scale = Math.min(
    MAX_PHOTO_SIDE / Math.max(bitmap.width, bitmap.height),
    1,
  );
  const canvas = new OffscreenCanvas(
    bitmap.width * scale,
    bitmap.height * scale,
  );
  canvas.getContext('2d').drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  const type = isLossless ? 'image/png' : 'image/jpeg';
  return new File(
    [await canvas.convertToBlob({type, quality: 0.7})],
    file.name,
    {type},
  );
}
