// This build holds its WebAssembly as text, so Metro needs no setting for it.
declare module 'sql.js/dist/sql-wasm-inline.js' {
  export { default } from 'sql.js';
}

declare module '*.css';
