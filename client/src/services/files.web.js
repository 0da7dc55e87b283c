const DOWNLOAD_START_MS = 60_000;

// A browser keeps no copy of a picked picture or of a download.
export const clearPickedCopies = () => {};
export const clearExports = () => {};

export const shareJson = async (name, text) => {
  const href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_START_MS);
};
