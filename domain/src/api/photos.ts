/** `PUT /farms/:id/photos/:sha256` takes the file's bytes, a picture's or a PDF's, once a photo row names it. */
export const mostBytesPerPhoto = 5_000_000;
