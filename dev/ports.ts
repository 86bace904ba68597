/** Where `npm run dev` serves each part. */
export const ports = { server: 4000, metro: 8081, preview: 8082 };
