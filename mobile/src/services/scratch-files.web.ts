/** A browser keeps no copy of a picked photo, and a download belongs to the member. */
export async function clearScratchFiles(): Promise<void> {}
