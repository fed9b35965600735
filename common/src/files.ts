export function getThumbnailUrl(fileUrl: string): string {
  return `${fileUrl}?size=thumbnail`;
}
