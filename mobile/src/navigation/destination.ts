let destination: string | null = null;

/** The address that a signed-out visitor was heading for, such as a shared meetup. Signing in or up leads there. */
export function readDestination(): string | null {
  return destination;
}

export function saveDestination(address: string | null): void {
  destination = address;
}
