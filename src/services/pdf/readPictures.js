/** A report's image files as base64, for the template. Photos come from their print copies. */
export default async function readPictures(files, { logo, photos, signatures }) {
  const readAll = async (entries) =>
    Object.fromEntries(await Promise.all(entries.map(async ([key, path]) => [key, await files.readBase64(path)])));

  const [logoPicture, photoPictures, signaturePictures] = await Promise.all([
    logo && files.readBase64(logo),
    readAll(photos.map(({ id, printPath }) => [id, printPath])),
    readAll(Object.entries(signatures)),
  ]);
  return { logo: logoPicture, photos: photoPictures, signatures: signaturePictures };
}
