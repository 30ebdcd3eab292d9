/** Accepts a link as people type it: "Example.com/sale" becomes "https://Example.com/sale". */
export function completeLink(text: string): string {
  const link = text.trim();
  return /^[a-z][a-z\d+-]*:/i.test(link) ? link : `https://${link}`;
}

export const getLinkHost = (link: string) => link.split('/')[2]?.replace(/^www\./, '') ?? link;
