/** `PUT /farms/:id/photos/:sha256` takes the file's bytes, once a photo row names it. */
export const mostBytesPerPhoto = 5_000_000;
