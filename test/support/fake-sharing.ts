/** Records what was shared in `sharedFiles` and `sharedTexts`. */
export function createFakeSharing() {
  const sharedFiles = [];
  const sharedTexts = [];
  return {
    sharedFiles,
    sharedTexts,
    async shareFile(file) {
      sharedFiles.push(file);
    },
    async shareText(text) {
      sharedTexts.push(text);
    },
  };
}
