/** A file that was written piece by piece shows as a call of `shareFile`. */
export function createTestShareSheet() {
  const shareFile = jest.fn().mockResolvedValue(undefined);
  const discard = jest.fn();

  function startFile(file) {
    const pieces = [];
    return {
      write: (bytes) => pieces.push(bytes.slice()),
      share: () => shareFile({ ...file, content: new Uint8Array(Buffer.concat(pieces)) }),
      discard,
    };
  }
  return { shareText: jest.fn().mockResolvedValue(undefined), shareFile, startFile, discard };
}
