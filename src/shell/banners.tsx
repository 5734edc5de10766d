/** Lasting messages above every screen. */
export function Banners(): null {
  return null;
}
