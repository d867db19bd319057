/** Downloads the file, because browsers do not share JSON. */
export function shareJsonFile(fileName: string, json: string): Promise<void> {
  const link = document.createElement('a');
  link.href = `data:application/json,${encodeURIComponent(json)}`;
  link.download = fileName;
  link.click();
  return Promise.resolve();
}

/** A download leaves no copy in the app. */
export function deleteSharedFiles(): void {}
