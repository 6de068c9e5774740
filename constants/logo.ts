/** A gem served in a bowl, on a 100 by 100 square. The app and its icons are both drawn from this. */
export const LOGO_SHAPES = [
  { color: 'highlight', opacity: 1, path: 'M41 14h18l-9 12z' },
  { color: 'highlight', opacity: 0.8, path: 'M39 14l-10 13h9.5z M61 14l10 13h-9.5z' },
  { color: 'highlight', opacity: 0.62, path: 'M40.3 15.5L48.8 27H40z M59.7 15.5L51.2 27H60z' },
  { color: 'highlight', opacity: 1, path: 'M40.2 28.5h19.6L50 50z' },
  { color: 'highlight', opacity: 0.72, path: 'M29 28.5h9.5L47.5 48.5z M71 28.5h-9.5L52.5 48.5z' },
  {
    color: 'action',
    opacity: 1,
    path: 'M17 54h66a3 3 0 0 1 3 3.4C84.5 68.5 76.5 77.5 65 81.5V84a3 3 0 0 1-3 3H38a3 3 0 0 1-3-3v-2.5C23.5 77.5 15.5 68.5 14 57.4A3 3 0 0 1 17 54z',
  },
] as const;
