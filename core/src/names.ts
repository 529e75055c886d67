export function getFirstName(fullName: string): string {
  return fullName.split(' ', 1)[0] ?? fullName;
}
