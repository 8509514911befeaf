/** Keeps the first character and the domain: "drummer@example.com" gives "d•••@example.com". */
export function maskEmail(email: string): string {
  return email.replace(/^(.).*@/u, '$1•••@');
}
