/** The app sends this number with each request. The server refuses a lower one as `update-needed`. */
export const protocolVersion = 2;
export const protocolHeader = 'notebook-protocol';

/** A reply carries a fresh token in this header when the one that was used is getting old. */
export const renewedTokenHeader = 'notebook-token';
