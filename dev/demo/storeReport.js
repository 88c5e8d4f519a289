/** Hands a report to the server's services as an upload would, without HTTP. */
export const storeReport = (services, { companyId, technicianId, document, pdf, photos = [] }) =>
  services.uploads.receive({ id: technicianId, companyId, storedBytes: 0 }, [
    { field: 'report', chunks: [Buffer.from(JSON.stringify(document))] },
    { field: 'pdf', chunks: [pdf] },
    ...photos.map((photo) => ({ field: 'photos', chunks: [photo] })),
  ]);
